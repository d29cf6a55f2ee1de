/** The state of one Search screen. The tab has one store, and each stacked screen its own. */
import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand';

import { hasActiveFilter, NO_FILTERS, type SearchFilters } from '@/domain/search/filters';
import type { SavedSearch } from '@/domain/search/savedSearch';
import { parseQuery, type Search, type Sort } from '@/domain/search/search';

import { addRecentSearch } from './recentSearchesStore';

type SearchData = {
  search: Search;
  sort: Sort;
  /** Lists every record while there is neither a query nor a filter. */
  isListingAll: boolean;
  /** While a saved search is open and unchanged, the time of the visit before this one. */
  previousVisitAt: string | null;
  isNewOnly: boolean;
  /** The field holds newer text than `search.query`. */
  isTyping: boolean;
  isFocusRequested: boolean;
  /** Counts the searches that were loaded from outside the field. Each one resets the screen. */
  loadCount: number;
};

type SearchActions = {
  resetSearch: () => void;
  loadSearch: (search: Search) => void;
  loadListing: (filters: SearchFilters) => void;
  loadSavedSearch: (saved: SavedSearch) => void;
  startTyping: () => void;
  setText: (text: string) => void;
  setFilters: (filters: SearchFilters) => void;
  setSort: (sort: Sort) => void;
  setNewOnly: (isNewOnly: boolean) => void;
  setFocusRequested: (isFocusRequested: boolean) => void;
  recordSearch: () => void;
};

export type SearchState = SearchData & { actions: SearchActions };

export type SearchStore = StoreApi<SearchState>;

const INITIAL_DATA: SearchData = {
  search: { query: '', filters: NO_FILTERS },
  sort: 'newest',
  isListingAll: false,
  previousVisitAt: null,
  isNewOnly: false,
  isTyping: false,
  isFocusRequested: false,
  loadCount: 0,
};

export function createSearchStore(): SearchStore {
  return createStore<SearchState>((set, get) => {
    function loadData(data: Partial<SearchData>): void {
      set({ ...INITIAL_DATA, ...data, loadCount: get().loadCount + 1 });
    }

    function editSearch(changes: Partial<Search>): void {
      const search = { ...get().search, ...changes };
      if (isEqual(search, get().search)) return;
      const isListingAll = get().isListingAll && search.query === '';
      set({ search, isListingAll, previousVisitAt: null, isNewOnly: false });
    }

    const actions: SearchActions = {
      resetSearch: () => loadData({}),
      loadSearch: ({ query, filters }) => {
        loadData({ search: { query, filters } });
        actions.recordSearch();
      },
      loadListing: (filters) =>
        loadData({ search: { query: '', filters }, isListingAll: !hasActiveFilter(filters) }),
      loadSavedSearch: ({ lastSeenAt, ...search }) =>
        loadData({ search, previousVisitAt: lastSeenAt }),
      startTyping: () => set({ isTyping: true }),
      setText: (text) => {
        editSearch({ query: parseQuery(text) });
        set({ isTyping: false });
      },
      setFilters: (filters) => editSearch({ filters }),
      setSort: (sort) => set({ sort }),
      setNewOnly: (isNewOnly) => set({ isNewOnly }),
      setFocusRequested: (isFocusRequested) => set({ isFocusRequested }),
      recordSearch: () => addRecentSearch(get().search),
    };
    return { ...INITIAL_DATA, actions };
  });
}

export const searchTabStore = createSearchStore();

export const searchTabActions = searchTabStore.getState().actions;
