import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { SearchScreen } from '@/components/search/SearchScreen';
import { SearchContext } from '@/contexts/SearchContext';
import { parseJson } from '@/domain/json';
import { searchFiltersSchema } from '@/domain/search/filters';
import { createSearchStore, type SearchStore } from '@/stores/searchStore';

/** `filters` is JSON. Without valid filters, the screen starts as an empty Search. */
type RouteParameters = { filters?: string; focus?: 'field' };

function createRouteStore({ filters = '', focus }: RouteParameters): SearchStore {
  const store = createSearchStore();
  const { loadListing, setFocusRequested } = store.getState().actions;
  const parsedFilters = searchFiltersSchema.safeParse(parseJson(filters)).data;
  if (parsedFilters) loadListing(parsedFilters);
  setFocusRequested(focus === 'field');
  return store;
}

/** Search stacked over another screen, with a state of its own. */
export default function ResultsScreen(): ReactElement {
  const parameters = useLocalSearchParams<RouteParameters>();
  const [store] = useState(() => createRouteStore(parameters));
  return (
    <SearchContext value={store}>
      <SearchScreen isStacked />
    </SearchContext>
  );
}
