/** A record kept on the device, and the rules that keep its snapshot current. */
import { z } from 'zod';

import type { CertificationDetail, CertificationItem } from '@/integrations/api/generated';
import { zCertificationDetail } from '@/integrations/api/generated/zod.gen';

export const MAX_SAVED_RECORDS = 500;

const detailFields = zCertificationDetail.shape;

// An enum value that only a newer app knows must not hide the record and its note.
const snapshotSchema = zCertificationDetail.extend({
  category: detailFields.category.catch('other'),
  status: detailFields.status.catch('changed'),
  statusReason: detailFields.statusReason.catch('unknown'),
  recalls: detailFields.recalls.catch([]),
  otherRevisionRecalls: detailFields.otherRevisionRecalls.catch([]),
});

export const savedRecordSchema = z.object({
  certId: z.string(),
  savedAt: z.iso.datetime(),
  note: z.string(),
  snapshot: snapshotSchema,
  isListed: z.boolean(),
  /** The state that the user last saw on Detail. */
  seenState: snapshotSchema.pick({ status: true, statusReason: true, isRecalled: true }),
});

export type SavedRecord = z.infer<typeof savedRecordSchema>;

export type RecordChange = 'recalled' | 'statusChanged';

/** Leaves out other records: all snapshots share one storage value, which Android caps at 2 MB. */
function createSnapshot(detail: CertificationDetail): CertificationDetail {
  return { ...detail, revisions: [], relatedItems: [] };
}

export function getRecordState({
  status,
  statusReason,
  isRecalled,
}: CertificationItem): SavedRecord['seenState'] {
  return { status, statusReason, isRecalled };
}

export function createSavedRecord(detail: CertificationDetail, now: Date): SavedRecord {
  return {
    certId: detail.id,
    savedAt: now.toISOString(),
    note: '',
    snapshot: createSnapshot(detail),
    isListed: true,
    seenState: getRecordState(detail),
  };
}

export function applyRecordDetail(saved: SavedRecord, detail: CertificationDetail): SavedRecord {
  return { ...saved, snapshot: createSnapshot(detail), isListed: true };
}

/** Applies a successful lookup by id. `item` is undefined when the reply lacks the id. */
export function applyRecordLookup(
  saved: SavedRecord,
  item: CertificationItem | undefined,
): SavedRecord {
  if (!item) return { ...saved, isListed: false };
  // An item has no agency text, and the stored text describes the previous status.
  const agencyStatus =
    item.statusReason === saved.snapshot.statusReason ? saved.snapshot.agencyStatus : null;
  return { ...saved, snapshot: { ...saved.snapshot, ...item, agencyStatus }, isListed: true };
}

/** Returns the most serious change that the user has not seen yet. */
export function getRecordChange({ snapshot, seenState }: SavedRecord): RecordChange | null {
  if (snapshot.isRecalled && !seenState.isRecalled) return 'recalled';
  const hasSameStatus =
    snapshot.status === seenState.status && snapshot.statusReason === seenState.statusReason;
  return hasSameStatus ? null : 'statusChanged';
}
