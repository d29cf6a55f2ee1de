/** Operations that the lists of saved records and saved companies share. */
import isEqual from 'lodash/isEqual';

export function insertEntry<Entry>(entries: Entry[], entry: Entry, index: number): Entry[] {
  return [...entries.slice(0, index), entry, ...entries.slice(index)];
}

/**
 * Like `map`, but an unchanged entry keeps its identity, so that its row does not re-render.
 * Returns `entries` itself when no entry changed.
 */
export function updateEntries<Entry>(entries: Entry[], update: (entry: Entry) => Entry): Entry[] {
  const updatedEntries = entries.map((entry) => {
    const updatedEntry = update(entry);
    return isEqual(updatedEntry, entry) ? entry : updatedEntry;
  });
  return isEqual(updatedEntries, entries) ? entries : updatedEntries;
}
