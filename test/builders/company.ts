import { TODAY } from '@/test/clock';

import { buildCertification } from './certification';

const LAST_12_MONTHS = Array.from({ length: 12 }, (_, index) =>
  new Date(Date.UTC(2026, index + 1)).toISOString().slice(0, 7),
);

export function buildCompany(overrides = {}) {
  return {
    id: 'company-1',
    name: '한빛전자(주)',
    totalCount: 36,
    rraCount: 24,
    kcCount: 12,
    firstCertDate: '2026-02-02',
    lastCertDate: TODAY,
    ...overrides,
  };
}

export function buildCompanyAnalysis(overrides = {}) {
  return {
    company: buildCompany(),
    cumulative: LAST_12_MONTHS.map((month, index) => ({ month, count: 3 * (index + 1) })),
    monthly: LAST_12_MONTHS.map((month) => ({ month, rra: 2, kc: 1 })),
    categories: [{ key: 'power', count: 36, share: 100, members: [] }],
    countries: [{ key: 'CN', count: 36, share: 100, members: [] }],
    topManufacturers: [],
    records: { items: [buildCertification()], nextCursor: null },
    ...overrides,
  };
}
