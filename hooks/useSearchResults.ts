import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useSearchState } from '@/contexts/SearchContext';
import { buildCriteria, type Search, type Sort } from '@/domain/search/search';
import type { CertificationItem, SearchCriteria, SearchPage } from '@/integrations/api/generated';
import { getServerTime } from '@/integrations/api/serverClock';

import { PAGED_REFETCH_OPTIONS } from './paging';

/** A reply with the request that it answers, which the field may have moved on from. */
export type ResultPage = SearchPage & { search: Search; sort: Sort; loadedAt: number };

export type SearchResults = {
  query: UseInfiniteQueryResult<InfiniteData<ResultPage>>;
  /** The reply on screen. It stays until the next search has one. */
  firstPage: ResultPage | undefined;
  records: CertificationItem[];
  /** `firstPage` and `records` belong to an earlier search. */
  isOutdated: boolean;
};

/** Returns the criteria of the current Search screen. */
export function useSearchCriteria(): SearchCriteria {
  const search = useSearchState((state) => state.search);
  const collectedAfter = useSearchState((state) =>
    state.isNewOnly ? state.previousVisitAt : null,
  );
  return { ...buildCriteria(search), collectedAfter: collectedAfter ?? undefined };
}

function useSearchQuery(): SearchResults['query'] {
  const apiClient = useApiClient();
  const criteria = useSearchCriteria();
  const search = useSearchState((state) => state.search);
  const sort = useSearchState((state) => state.sort);
  return useInfiniteQuery({
    queryKey: ['search', criteria, sort],
    queryFn: async ({ pageParam: cursor, signal }): Promise<ResultPage> => {
      const page = await apiClient.searchCertifications({ ...criteria, sort, cursor }, signal);
      return { ...page, search, sort, loadedAt: getServerTime().getTime() };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Every pause in typing is a search, so replies are not kept for reuse.
    gcTime: 0,
    refetchOnMount: 'always',
    ...PAGED_REFETCH_OPTIONS,
  });
}

export function useSearchResults(): SearchResults {
  const query = useSearchQuery();
  const loadedPages = query.data?.pages;
  const [pages, setPages] = useState(loadedPages);
  // An empty reply to text that the user has already typed past would only flash.
  const isDiscarded = useSearchState(
    (state) => state.isTyping && loadedPages?.[0]?.items.length === 0,
  );
  if (loadedPages && loadedPages !== pages && !isDiscarded) setPages(loadedPages);

  const records = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { query, firstPage: pages?.[0], records, isOutdated: pages !== loadedPages };
}
