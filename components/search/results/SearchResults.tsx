import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorStateView } from '@/components/ui/ErrorStateView';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useSavedSearchVisit } from '@/hooks/useSavedSearchVisit';
import { useSearchCount } from '@/hooks/useSearchCount';
import { useSearchCriteria, useSearchResults } from '@/hooks/useSearchResults';

import { NoMatches } from './NoMatches';
import { ResultList } from './ResultList';
import { ResultsSkeleton } from './ResultsSkeleton';

/** Runs the current search, and shows the state that it is in. */
export function SearchResults(): ReactElement {
  const queryClient = useQueryClient();
  const criteria = useSearchCriteria();
  const count = useSearchCount(criteria);
  const results = useSearchResults();
  const { query, firstPage, records, isOutdated } = results;
  const previousVisitAt = useSavedSearchVisit(query.data?.pages[0]);
  const refetchSearch = (): Promise<void> =>
    queryClient.refetchQueries({ queryKey: ['search', criteria], type: 'active' });

  if (query.isLoadingError) {
    return (
      <ScreenScrollView>
        <ErrorStateView error={query.error} onRetry={refetchSearch} />
      </ScreenScrollView>
    );
  }
  if (firstPage && records.length > 0) {
    return (
      <ResultList
        {...results}
        firstPage={firstPage}
        count={count}
        previousVisitAt={previousVisitAt}
        onRefresh={refetchSearch}
      />
    );
  }
  return firstPage && !isOutdated ? <NoMatches page={firstPage} /> : <ResultsSkeleton />;
}
