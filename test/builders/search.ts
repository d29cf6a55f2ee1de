import { createFilters } from '@/domain/search/filters';

export function buildSearchPage(overrides = {}) {
  return {
    items: [],
    nextCursor: null,
    exactMatchCount: 0,
    companies: [],
    expandedTerms: [],
    highlightTerms: [],
    certNumber: null,
    similarItems: [],
    suggestedQuery: null,
    recalls: [],
    ...overrides,
  };
}

export function buildSearchCount(overrides = {}) {
  return { count: 0, isCapped: false, ...overrides };
}

export function buildSearch(query, filters = {}) {
  return { query, filters: createFilters(filters) };
}
