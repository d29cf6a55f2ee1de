import { keepPreviousData, useQuery } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';

import { useApiClient } from '@/contexts/ApiClientContext';
import { joinPhrases } from '@/domain/phrases';
import { buildNewRecordCriteria, type SavedSearch } from '@/domain/search/savedSearch';
import { getSearchId } from '@/domain/search/search';
import type { SearchCount } from '@/integrations/api/generated';
import { useSavedSearchesStore } from '@/stores/savedSearchesStore';

import { useSearchDescription } from './useFilterLabels';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const QUERY_KEY = ['news', 'saved-searches'];
const ZERO_COUNT = { count: 0, isCapped: false };

type SavedSearchNews = { id: string; label: string; newCount: number; isCapped: boolean };

/** Returns each saved search with its count of new records, which is 0 until the server replies. */
export function useCountedSearches(): { saved: SavedSearch; newCount: SearchCount }[] {
  const apiClient = useApiClient();
  const searches = useSavedSearchesStore((state) => state.searches);
  const { data } = useQuery({
    queryKey: [...QUERY_KEY, searches],
    queryFn: async ({ signal }) => {
      const counts = await apiClient.countSearches(searches.map(buildNewRecordCriteria), signal);
      return searches.map((saved, index) => ({ saved, newCount: counts[index] }));
    },
    enabled: searches.length > 0,
    // Opening or deleting one search keeps the counts of the others on screen.
    placeholderData: keepPreviousData,
  });
  useRefetchOnFocus(QUERY_KEY);

  return searches.map((saved) => ({
    saved,
    newCount: data?.find((counted) => isEqual(counted.saved, saved))?.newCount ?? ZERO_COUNT,
  }));
}

/** Returns the saved searches that gained records since they were last opened. */
export function useSavedSearchNews(): SavedSearchNews[] {
  const describeSearch = useSearchDescription();
  return useCountedSearches()
    .filter(({ newCount }) => newCount.count > 0)
    .map(({ saved, newCount: { count, isCapped } }) => {
      const { title, details } = describeSearch(saved);
      return {
        id: getSearchId(saved),
        label: joinPhrases([title, details]),
        newCount: count,
        isCapped,
      };
    });
}
