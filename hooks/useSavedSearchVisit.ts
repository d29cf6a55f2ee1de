import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useSearchState } from '@/contexts/SearchContext';
import { getVisitTime } from '@/domain/search/savedSearch';
import { markSearchSeen } from '@/stores/savedSearchesStore';

import type { ResultPage } from './useSearchResults';

/**
 * Records a visit to the open saved search once `loadedPage` is defined.
 * Returns the time of the previous visit, or null when no saved search is open.
 */
export function useSavedSearchVisit(loadedPage: ResultPage | undefined): string | null {
  const isFocused = useIsFocused();
  const previousVisitAt = useSearchState((state) => state.previousVisitAt);

  useEffect(() => {
    if (!loadedPage || !isFocused || previousVisitAt === null) return;
    markSearchSeen(loadedPage.search, getVisitTime(loadedPage.loadedAt, loadedPage.items));
  }, [loadedPage, isFocused, previousVisitAt]);

  return previousVisitAt;
}
