import {
  MAX_SAVED_SEARCHES,
  type SavedSearch,
  savedSearchSchema,
} from '@/domain/search/savedSearch';
import { findSearch, getSearchId, type Search } from '@/domain/search/search';
import { getServerTime } from '@/integrations/api/serverClock';

import { createPersistedList } from './persistence/createPersistedList';

const persistedList = createPersistedList({
  name: 'saved-searches',
  field: 'searches',
  entrySchema: savedSearchSchema,
  getId: getSearchId,
  maxCount: MAX_SAVED_SEARCHES,
});

/** The most recently saved search is first. */
export const useSavedSearchesStore = persistedList.store;

export function useSavedSearch(search: Search): SavedSearch | undefined {
  return useSavedSearchesStore(({ searches }) => findSearch(searches, getSearchId(search)));
}

/** Returns false when the list is full. */
export function saveSearch({ query, filters }: Search): boolean {
  return persistedList.insertEntry({ query, filters, lastSeenAt: getServerTime().toISOString() });
}

export const removeSavedSearch = persistedList.removeEntry;

export function markSearchSeen(search: Search, lastSeenAt: string): void {
  const id = getSearchId(search);
  persistedList.updateEntries((saved) =>
    getSearchId(saved) === id ? { ...saved, lastSeenAt } : saved,
  );
}
