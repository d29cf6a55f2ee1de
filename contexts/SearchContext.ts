import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { type SearchState, searchTabStore } from '@/stores/searchStore';

/** A stacked Search screen provides its own store in place of the tab's. */
export const SearchContext = createContext(searchTabStore);

export function useSearchState<Value>(selectValue: (state: SearchState) => Value): Value {
  return useStore(use(SearchContext), selectValue);
}

export function useSearchActions(): SearchState['actions'] {
  return useSearchState((state) => state.actions);
}
