import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import {
  excludeSearch,
  getSearchId,
  isRunnableQuery,
  type Search,
  searchSchema,
} from '@/domain/search/search';

import { createListSchema, createPersistedStore } from './persistence/createPersistedStore';

const MAX_RECENT_SEARCHES = 10;

const recentSearchSchema = searchSchema.extend({ usedAt: z.iso.datetime() });

type RecentSearch = z.infer<typeof recentSearchSchema>;

/** The most recently used search is first. */
export const useRecentSearchesStore = createPersistedStore('recent-searches', {
  searches: createListSchema(recentSearchSchema),
});

function getSearches(): RecentSearch[] {
  return useRecentSearchesStore.getState().searches;
}

function setSearches(searches: RecentSearch[]): void {
  useRecentSearchesStore.setState({
    searches: uniqBy(searches, getSearchId).slice(0, MAX_RECENT_SEARCHES),
  });
}

/** A listing without a query is not recorded. */
export function addRecentSearch({ query, filters }: Search): void {
  if (!isRunnableQuery(query)) return;
  setSearches([{ query, filters, usedAt: new Date().toISOString() }, ...getSearches()]);
}

export function removeRecentSearch(search: Search): void {
  setSearches(excludeSearch(getSearches(), search));
}

/** Returns a function that restores the searches. */
export function clearRecentSearches(): () => void {
  const clearedSearches = getSearches();
  setSearches([]);
  return () => setSearches([...getSearches(), ...clearedSearches]);
}
