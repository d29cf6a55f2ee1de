import { normalizeNote } from '@/domain/saved/note';
import {
  applyRecordDetail,
  applyRecordLookup,
  createSavedRecord,
  getRecordState,
  MAX_SAVED_RECORDS,
  savedRecordSchema,
  type SavedRecord,
} from '@/domain/saved/savedRecord';
import type { CertificationDetail, CertificationItem } from '@/integrations/api/generated';

import { createPersistedList } from './persistence/createPersistedList';

const persistedList = createPersistedList({
  name: 'saved-records',
  field: 'records',
  entrySchema: savedRecordSchema,
  getId: (saved) => saved.certId,
  maxCount: MAX_SAVED_RECORDS,
});

/** The most recently saved record is first. */
export const useSavedRecordsStore = persistedList.store;

export function useSavedRecord(certId: string): SavedRecord | undefined {
  return useSavedRecordsStore((state) => state.records.find((saved) => saved.certId === certId));
}

function updateRecords(certIds: string[], updateRecord: (saved: SavedRecord) => SavedRecord): void {
  persistedList.updateEntries((saved) =>
    certIds.includes(saved.certId) ? updateRecord(saved) : saved,
  );
}

/** Returns false when the list is full. */
export function saveRecord(detail: CertificationDetail, note = ''): boolean {
  return persistedList.insertEntry({ ...createSavedRecord(detail, new Date()), note });
}

export const removeSavedRecord = persistedList.removeEntry;

export function setRecordNote(certId: string, note: string): void {
  updateRecords([certId], (saved) => ({ ...saved, note: normalizeNote(note) }));
}

export function markRecordSeen(record: CertificationItem): void {
  updateRecords([record.id], (saved) => ({ ...saved, seenState: getRecordState(record) }));
}

export function refreshSavedRecord(detail: CertificationDetail): void {
  updateRecords([detail.id], (saved) => applyRecordDetail(saved, detail));
}

/** `items` is the successful reply to a lookup of `requestedIds`. */
export function refreshSavedRecords(requestedIds: string[], items: CertificationItem[]): void {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  updateRecords(requestedIds, (saved) => applyRecordLookup(saved, itemsById.get(saved.certId)));
}
