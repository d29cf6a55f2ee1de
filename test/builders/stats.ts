import { TODAY } from '@/test/clock';

export function buildSlice(overrides = {}) {
  return { key: 'power', count: 36, share: 100, members: [], ...overrides };
}

export function buildRankedCompany(overrides = {}) {
  return {
    rank: 1,
    id: 'company-1',
    name: '한빛전자(주)',
    count: 36,
    rra: 24,
    kc: 12,
    ...overrides,
  };
}

export function buildStats(overrides = {}) {
  return {
    total: 36,
    dateFrom: '2026-02-02',
    dateTo: TODAY,
    categories: [buildSlice()],
    countries: [buildSlice({ key: 'CN' })],
    topCompanies: [buildRankedCompany()],
    trendInterval: 'year',
    trend: [
      { dateFrom: '2026-02-02', dateTo: '2026-12-31', rra: 22, kc: 11 },
      { dateFrom: '2027-01-01', dateTo: TODAY, rra: 2, kc: 1 },
    ],
    changePercent: null,
    growingCategories: [],
    ...overrides,
  };
}
