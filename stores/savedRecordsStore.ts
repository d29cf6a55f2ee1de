import { normalizeNote } from '@/domain/saved/note';
import { insertEntry, updateEntries } from '@/domain/saved/savedList';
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

import { createListSchema, createPersistedStore } from './persistence/createPersistedStore';

/** The most recently saved record is first. */
export const useSavedRecordsStore = createPersistedStore('saved-records', {
  records: createListSchema(savedRecordSchema),
});

export function useSavedRecord(certId: string): SavedRecord | undefined {
  return useSavedRecordsStore((state) => state.records.find((saved) => saved.certId === certId));
}

/** Returns false when the list is full. */
function insertRecord(record: SavedRecord, index: number): boolean {
  const { records } = useSavedRecordsStore.getState();
  if (records.some((saved) => saved.certId === record.certId)) return true;
  if (records.length >= MAX_SAVED_RECORDS) return false;
  useSavedRecordsStore.setState({ records: insertEntry(records, record, index) });
  return true;
}

function updateRecords(certIds: string[], update: (saved: SavedRecord) => SavedRecord): void {
  const { records } = useSavedRecordsStore.getState();
  const updatedRecords = updateEntries(records, (saved) =>
    certIds.includes(saved.certId) ? update(saved) : saved,
  );
  if (updatedRecords !== records) useSavedRecordsStore.setState({ records: updatedRecords });
}

/** Returns false when the list is full. */
export function saveRecord(detail: CertificationDetail): boolean {
  return insertRecord(createSavedRecord(detail, new Date()), 0);
}

/** Returns a function that restores the record, or returns false when the list is full by then. */
export function removeSavedRecord(record: SavedRecord): () => boolean {
  const { records } = useSavedRecordsStore.getState();
  const index = records.findIndex((saved) => saved.certId === record.certId);
  useSavedRecordsStore.setState({
    records: records.filter((saved) => saved.certId !== record.certId),
  });
  return () => insertRecord(record, index);
}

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
