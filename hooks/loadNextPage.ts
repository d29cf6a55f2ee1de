import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Handles the end of a list. A page that failed waits for Retry instead of loading on each scroll. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}
