import { router } from 'expo-router';

import { createFilters, type SearchFilters } from '@/domain/search/filters';
import { findSearch } from '@/domain/search/search';
import { useSavedSearchesStore } from '@/stores/savedSearchesStore';
import { searchTabActions } from '@/stores/searchStore';

/** Opens the Search tab with an empty, focused field. */
export function focusSearch(): void {
  searchTabActions.resetSearch();
  searchTabActions.setFocusRequested(true);
  router.navigate('/search');
}

/** Opens the Search tab on the records that match `filters`; without any, on every record. */
export function openSearch(filters?: Partial<SearchFilters>): void {
  searchTabActions.loadListing(createFilters(filters));
  router.navigate('/search');
}

/** Opens the Search tab on a saved search, with its new records marked. */
export function openSavedSearch(id: string): void {
  const saved = findSearch(useSavedSearchesStore.getState().searches, id);
  if (saved) searchTabActions.loadSavedSearch(saved);
  router.navigate('/search');
}

/** Stacks Search over the current screen, so that Back returns to that screen's selection. */
export function openResults(
  filters: Partial<SearchFilters>,
  { isFieldFocused = false } = {},
): void {
  router.navigate({
    pathname: '/results',
    params: {
      // The router decodes a parameter twice, which would corrupt a `%` in a company's name.
      filters: JSON.stringify(createFilters(filters)).replaceAll('%', '\\u0025'),
      ...(isFieldFocused && { focus: 'field' }),
    },
  });
}
