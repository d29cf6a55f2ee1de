import { insertEntry } from '@/domain/saved/savedList';
import {
  MAX_SAVED_SEARCHES,
  type SavedSearch,
  savedSearchSchema,
} from '@/domain/search/savedSearch';
import { excludeSearch, findSearch, getSearchId, type Search } from '@/domain/search/search';

import { createListSchema, createPersistedStore } from './persistence/createPersistedStore';

/** The most recently saved search is first. */
export const useSavedSearchesStore = createPersistedStore('saved-searches', {
  searches: createListSchema(savedSearchSchema),
});

export function useSavedSearch(search: Search): SavedSearch | undefined {
  return useSavedSearchesStore(({ searches }) => findSearch(searches, getSearchId(search)));
}

/** Returns false when the list is full. */
function insertSearch(saved: SavedSearch, index: number): boolean {
  const { searches } = useSavedSearchesStore.getState();
  if (findSearch(searches, getSearchId(saved))) return true;
  if (searches.length >= MAX_SAVED_SEARCHES) return false;
  useSavedSearchesStore.setState({ searches: insertEntry(searches, saved, index) });
  return true;
}

/** Returns false when the list is full. */
export function saveSearch({ query, filters }: Search): boolean {
  return insertSearch({ query, filters, lastSeenAt: new Date().toISOString() }, 0);
}

/** Returns a function that restores the search, or returns false when the list is full by then. */
export function removeSavedSearch(saved: SavedSearch): () => boolean {
  const { searches } = useSavedSearchesStore.getState();
  useSavedSearchesStore.setState({ searches: excludeSearch(searches, saved) });
  return () => insertSearch(saved, searches.indexOf(saved));
}

export function markSearchSeen(search: Search, lastSeenAt: string): void {
  const id = getSearchId(search);
  useSavedSearchesStore.setState(({ searches }) => ({
    searches: searches.map((saved) =>
      getSearchId(saved) === id ? { ...saved, lastSeenAt } : saved,
    ),
  }));
}
