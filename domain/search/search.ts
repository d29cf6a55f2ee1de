/** A search is a query with its filters. */
import { z } from 'zod';

import type { SearchCriteria } from '@/integrations/api/generated';

import { searchFiltersSchema } from './filters';
import { normalizeText } from './normalization';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;

export const SORTS = ['newest', 'relevance'] as const;

export type Sort = (typeof SORTS)[number];

export const searchSchema = z.object({ query: z.string(), filters: searchFiltersSchema });

export type Search = z.infer<typeof searchSchema>;

/** Turns the field's text into a query that the server accepts, whatever was pasted. */
export function parseQuery(text: string): string {
  const singleLine = text.replace(/[\s\p{Control}]+/gu, ' ').trim();
  return [...singleLine].slice(0, MAX_QUERY_LENGTH).join('');
}

/** Counts the normalized characters, so that `R-` waits for more text instead of matching nothing. */
export function isRunnableQuery(query: string): boolean {
  return [...normalizeText(query)].length >= MIN_QUERY_LENGTH;
}

export function buildCriteria({ query, filters }: Search): SearchCriteria {
  return {
    q: query,
    source: filters.source ?? undefined,
    period: filters.period,
    category: [...filters.categories].sort(),
    country: [...filters.countries].sort(),
    status: filters.status ?? undefined,
    companyId: filters.company?.id,
    dateFrom: filters.dateRange?.from,
    dateTo: filters.dateRange?.to,
  };
}

/** Searches that differ only in letter case, or in the order of a selection, share an id. */
export function getSearchId({ query, filters }: Search): string {
  return JSON.stringify(buildCriteria({ query: query.toLowerCase(), filters }));
}

export function findSearch<Entry extends Search>(searches: Entry[], id: string): Entry | undefined {
  return searches.find((search) => getSearchId(search) === id);
}

export function excludeSearch<Entry extends Search>(searches: Entry[], excluded: Search): Entry[] {
  return searches.filter((search) => getSearchId(search) !== getSearchId(excluded));
}
