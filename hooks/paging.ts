/** What the queries of all infinite lists share. */
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

// A refetch reloads every page in sequence, and would shift the rows of a list scrolled this far.
const MAX_AUTO_REFETCH_PAGE_COUNT = 3;

function canAutoRefetch({ state }: { state: { data?: { pages: unknown[] } } }): boolean {
  return (state.data?.pages.length ?? 0) <= MAX_AUTO_REFETCH_PAGE_COUNT;
}

export const PAGED_REFETCH_OPTIONS = {
  refetchOnReconnect: canAutoRefetch,
  refetchOnWindowFocus: canAutoRefetch,
};

/** Handles the end of a list. A page that failed waits for Retry instead of loading on each scroll. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}
