import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import {
  excludeSearch,
  getSearchId,
  isRunnableQuery,
  type Search,
  searchSchema,
} from '@/domain/search/search';

import { createPersistedList } from './persistence/createPersistedList';

const MAX_RECENT_SEARCHES = 10;

const recentSearchSchema = searchSchema.extend({ usedAt: z.iso.datetime() });

type RecentSearch = z.infer<typeof recentSearchSchema>;

const persistedList = createPersistedList({
  name: 'recent-searches',
  field: 'searches',
  entrySchema: recentSearchSchema,
  getId: getSearchId,
  maxCount: MAX_RECENT_SEARCHES,
});

/** The most recently used search is first. */
export const useRecentSearchesStore = persistedList.store;

/** Unlike a saved list, this one evicts its oldest entry when it is full. */
function setSearches(searches: RecentSearch[]): void {
  persistedList.setEntries(uniqBy(searches, getSearchId).slice(0, MAX_RECENT_SEARCHES));
}

/** A listing without a query is not recorded. */
export function addRecentSearch({ query, filters }: Search): void {
  if (!isRunnableQuery(query)) return;
  setSearches([
    { query, filters, usedAt: new Date().toISOString() },
    ...persistedList.getEntries(),
  ]);
}

export function removeRecentSearch(search: Search): void {
  setSearches(excludeSearch(persistedList.getEntries(), search));
}

/** Returns a function that restores the searches. */
export function clearRecentSearches(): () => void {
  const clearedSearches = persistedList.getEntries();
  setSearches([]);
  return () => setSearches([...persistedList.getEntries(), ...clearedSearches]);
}
