import type { Messages } from '@/locales/ko';

export const companyMessages: Messages['company'] = {
  title: 'Company analysis',
  firstRecord: (date) => `First record ${date}`,
  latestRecord: (date) => `Latest: ${date}`,
  cumulative: 'Cumulative registrations',
  through: (month) => `Through ${month}`,
  monthly: 'Monthly registrations',
  last12Months: 'Last 12 months',
  monthHint: 'Tap a month',
  newRecords: 'New since last visit',
  topManufacturers: 'Top manufacturers',
  records: 'Records',
  searchInCompany: 'Search in this company',
  list: {
    title: 'Companies',
    placeholder: 'Company name',
    allCompanies: 'All companies',
    largestFirst: 'Most records first',
    noMatch: { title: 'No matching companies', message: 'Try part of the name, or a brand.' },
    clearSearch: 'Clear search',
    empty: {
      title: 'No companies yet',
      message: 'They appear here once records have been collected.',
    },
  },
};
