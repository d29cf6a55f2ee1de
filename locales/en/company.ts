import type { Messages } from '@/locales/ko';

export const companyMessages: Messages['company'] = {
  title: 'Company analysis',
  firstRecord: (date) => `First record ${date}`,
  latestRecord: (date) => `Latest: ${date}`,
  cumulative: 'Cumulative registrations',
  through: (month) => `Through ${month}`,
  monthly: 'Monthly registrations',
  last12Months: 'Last 12 months',
  topManufacturers: 'Top manufacturers',
  records: 'Records',
  searchInCompany: 'Search in this company',
  list: {
    title: 'Companies',
    placeholder: 'Company name',
    largestFirst: 'Most records first',
    noMatchTitle: 'No matching companies',
    noMatchMessage: 'Try part of the name, or a brand.',
    clearSearch: 'Clear search',
    emptyTitle: 'No companies yet',
    emptyMessage: 'They appear here once records have been collected.',
  },
};
