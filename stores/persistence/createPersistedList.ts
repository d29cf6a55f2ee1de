import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore';

type ListConfig<Field extends string, Entry> = {
  name: string;
  /** The field of the state that holds the entries. */
  field: Field;
  entrySchema: z.ZodType<Entry>;
  getId: (entry: Entry) => string;
  maxCount: number;
};

type ListState<Field extends string, Entry> = Record<Field, Entry[]> & {
  /** Stored entries that fail `entrySchema`. Each write keeps them for an app that can read them. */
  unreadableEntries: unknown[];
};

const storedEntriesSchema = z.array(z.unknown()).catch([]);

function createStateSchema<Field extends string, Entry>({
  field,
  entrySchema,
  getId,
}: ListConfig<Field, Entry>): z.ZodType<ListState<Field, Entry>> {
  return z.record(z.string(), z.unknown()).transform((storedState) => {
    const storedEntries = [storedState[field], storedState.unreadableEntries].flatMap((value) =>
      storedEntriesSchema.parse(value),
    );
    const entries: Entry[] = [];
    const unreadableEntries: unknown[] = [];
    for (const storedEntry of storedEntries) {
      const result = entrySchema.safeParse(storedEntry);
      if (result.success) entries.push(result.data);
      else unreadableEntries.push(storedEntry);
    }
    return { [field]: uniqBy(entries, getId), unreadableEntries } as ListState<Field, Entry>;
  });
}

/** Creates a persisted store of up to `maxCount` entries with distinct ids, and its operations. */
export function createPersistedList<Field extends string, Entry>(config: ListConfig<Field, Entry>) {
  const { name, field, getId, maxCount } = config;
  const store = createPersistedStore(name, createStateSchema(config));

  function getEntries(): Entry[] {
    return store.getState()[field];
  }

  function setEntries(entries: Entry[]): void {
    store.setState((state) => ({ ...state, [field]: entries }));
  }

  function findIndex(entry: Entry): number {
    return getEntries().map(getId).indexOf(getId(entry));
  }

  /** Returns false when the list is full. An entry that already has the id stays unchanged. */
  function insertEntry(entry: Entry, index = 0): boolean {
    const entries = getEntries();
    if (findIndex(entry) !== -1) return true;
    if (entries.length >= maxCount) return false;
    setEntries([...entries.slice(0, index), entry, ...entries.slice(index)]);
    return true;
  }

  /** Returns a function that restores `entry`, or returns false when the list is full by then. */
  function removeEntry(entry: Entry): () => boolean {
    const removedIndex = findIndex(entry);
    setEntries(getEntries().filter((_, index) => index !== removedIndex));
    return () => insertEntry(entry, removedIndex);
  }

  /** An unchanged entry keeps its identity, so that its row does not re-render. */
  function updateEntries(updateEntry: (entry: Entry) => Entry): void {
    const updatedEntries = getEntries().map((entry) => {
      const updatedEntry = updateEntry(entry);
      return isEqual(updatedEntry, entry) ? entry : updatedEntry;
    });
    if (!isEqual(updatedEntries, getEntries())) setEntries(updatedEntries);
  }

  return { store, getEntries, setEntries, insertEntry, removeEntry, updateEntries };
}
