import { Fragment, type ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useSearchState } from '@/contexts/SearchContext';
import { hasActiveFilter } from '@/domain/search/filters';
import { isRunnableQuery } from '@/domain/search/search';
import type { SearchState } from '@/stores/searchStore';

import { SearchResults } from './results/SearchResults';
import { SearchBar } from './SearchBar';
import { SearchToolbar } from './SearchToolbar';
import { SearchStart } from './start/SearchStart';

function selectIsRunning({ search: { query, filters }, isListingAll }: SearchState): boolean {
  return query === '' ? isListingAll || hasActiveFilter(filters) : isRunnableQuery(query);
}

/** The Search tab, and the same screen stacked over another. */
export function SearchScreen({ isStacked = false }: { isStacked?: boolean }): ReactElement {
  const loadCount = useSearchState((state) => state.loadCount);
  const isRunning = useSearchState(selectIsRunning);
  return (
    <Screen>
      <Fragment key={loadCount}>
        <SearchBar hasBackButton={isStacked} />
        <SearchToolbar isRunning={isRunning} />
        {isRunning ? <SearchResults /> : <SearchStart />}
      </Fragment>
    </Screen>
  );
}
