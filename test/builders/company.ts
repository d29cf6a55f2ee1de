import { TODAY } from '@/test/clock';

import { buildCertification } from './certification';
import { buildSlice } from './stats';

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

/** Builds companies with the ids `company-1` and up, and the names `Company 1` and up. */
export function buildCompanies(count) {
  return Array.from({ length: count }, (_, index) =>
    buildCompany({ id: `company-${index + 1}`, name: `Company ${index + 1}` }),
  );
}

/** Builds February 2026 to January 2027, with no records in a month that `countsByMonth` omits. */
export function buildMonthlyCounts(countsByMonth = {}) {
  return LAST_12_MONTHS.map((month) => ({ month, rra: 0, kc: 0, ...countsByMonth[month] }));
}

export function buildCompanyAnalysis(overrides = {}) {
  return {
    company: buildCompany(),
    cumulative: LAST_12_MONTHS.map((month, index) => ({ month, count: 3 * (index + 1) })),
    monthly: LAST_12_MONTHS.map((month) => ({ month, rra: 2, kc: 1 })),
    categories: [buildSlice()],
    countries: [buildSlice({ key: 'CN' })],
    topManufacturers: [],
    records: { items: [buildCertification()], nextCursor: null },
    ...overrides,
  };
}

/** As long as the longest name in the agencies' records. */
export const LONG_COMPANY_NAME =
  'Guangdong Everbright Intelligent Household Electrical Appliance Manufacturing and Technology Group Co., Ltd.';
