import type { SearchFilters } from '@/domain/search/filters';

/** The filters that have their own page in the sheet. */
export type PickerName = 'categories' | 'countries' | 'status';

export type FilterEditorProps = {
  filters: SearchFilters;
  onChange: (changes: Partial<SearchFilters>) => void;
};
