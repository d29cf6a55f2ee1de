import { formatSearchCount } from '@/domain/search/count';
import { MAX_SAVED_SEARCHES } from '@/domain/search/savedSearch';
import type { Messages } from '@/locales/ko';

import { formatQuantity } from './plural';

export const searchMessages: Messages['search'] = {
  placeholder: 'Model, company or number',
  shortPlaceholder: 'Model or number',
  queryTooShort: 'Type at least two characters',
  allRecords: 'All records',
  remove: (name) => `Remove ${name}`,

  recent: { title: 'Recent searches', clear: 'Clear all', cleared: 'Recent searches cleared' },
  saved: {
    title: 'Saved searches',
    save: 'Save search',
    shortSave: 'Save',
    savedState: 'Saved',
    unsave: 'Unsave search',
    saved: 'Search saved. Home will show its new records.',
    removed: 'Saved search deleted',
    limitReached: `You can save up to ${MAX_SAVED_SEARCHES} searches. Remove one first.`,
    newCount: (count) => `${formatSearchCount(count)} new`,
    newSinceLastVisit: (count) => `${formatSearchCount(count)} new since last visit`,
    showNewOnly: 'Show only new',
    showAll: 'Show all',
  },
  categories: 'Browse by category',
  labelGuide: {
    title: 'Where is the number?',
    message: 'Look beside the KC mark on the back of the product or on its box.',
    kinds: { RRA: 'Radio', KC: 'Safety' },
  },

  filters: {
    title: 'Filters',
    source: 'Source',
    period: 'Period',
    shortPeriods: { all: 'All', today: 'Today', '1w': '1 wk', '1m': '1 mo', '3m': '3 mo' },
    categories: 'Category',
    countries: 'Country of origin',
    status: 'Status',
    reset: 'Reset',
    apply: 'Apply',
    done: 'Done',
    clear: 'Clear filters',
    selection: (firstName, otherCount) => `${firstName} +${otherCount}`,
    onlySource: (source) => `Only ${source}`,
    countryPlaceholder: 'Find another country',
    noCountry: 'No matching country',
    statusDescriptions: {
      active: 'Conforming, or listed by RRA',
      changed: 'Also under action, or status unknown',
      cancelled: 'Revoked or surrendered',
    },
  },

  results: {
    count: (count) =>
      count.isCapped
        ? `${formatSearchCount(count)} records`
        : formatQuantity(count.count, 'record'),
    companies: 'Companies',
    sort: 'Sort',
    sorts: { newest: 'Newest', relevance: 'Relevance' },
    addedTerms: (terms, otherCount) =>
      otherCount > 0
        ? `Also searched for ${terms} and ${otherCount} more`
        : `Also searched for ${terms}`,
    matchedFields: {
      derivedModel: 'Derived model',
      manufacturer: 'Manufacturer',
      certNumber: 'Number',
    },
    exactNumber: 'Exact number',
    outsideFilters: 'An exact number is shown even outside your filters',
  },

  empty: {
    title: 'No matching certifications.',
    message: 'Try part of the model name or clear filters.',
    suggestion: (query) => `Search for ‘${query}’`,
    similarNumbers: 'Similar numbers',
    similarModels: 'Similar models',
    missingTitle: 'The product may still be certified',
    missingMessage:
      'Goods that suppliers verify themselves, and very recent records, may not appear here. Check with the agencies too.',
  },
};
