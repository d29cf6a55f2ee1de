import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { isWholeMonth } from '@/domain/months';
import { joinPhrases } from '@/domain/phrases';
import type { DateRange, SearchFilters } from '@/domain/search/filters';
import type { Search } from '@/domain/search/search';

type FilterLabel = { name: keyof SearchFilters; label: string };

/** Returns a function that names each active filter, in the order of display. */
export function useFilterLabels(): (filters: SearchFilters) => FilterLabel[] {
  const { common, search } = useMessages();
  const { formatCountry, formatDate, formatYearMonth } = useFormatters();

  function formatDateRange(range: DateRange): string {
    if (range.from === range.to) return formatDate(range.from);
    if (isWholeMonth(range)) return formatYearMonth(range.from);
    return `${formatDate(range.from)} – ${formatDate(range.to)}`;
  }

  function formatSelection([firstName, ...otherNames]: string[]): string | undefined {
    return firstName && otherNames.length > 0
      ? search.filters.selection(firstName, otherNames.length)
      : firstName;
  }

  return ({ company, source, period, dateRange, categories, countries, status }) => {
    const labels = [
      ['company', company?.name],
      ['source', source],
      ['period', period !== 'all' && common.periods[period]],
      ['dateRange', dateRange && formatDateRange(dateRange)],
      ['categories', formatSelection(categories.map((category) => common.categories[category]))],
      ['countries', formatSelection(countries.map(formatCountry))],
      ['status', status && common.statuses[status]],
    ] as const;
    return labels.flatMap(([name, label]) => (label ? { name, label } : []));
  };
}

/** Returns a function that describes a search. Without a query, its filters are the title. */
export function useSearchDescription(): (search: Search) => { title: string; details: string } {
  const getFilterLabels = useFilterLabels();
  return ({ query, filters }) => {
    const details = joinPhrases(getFilterLabels(filters).map(({ label }) => label));
    return query ? { title: query, details } : { title: details, details: '' };
  };
}
