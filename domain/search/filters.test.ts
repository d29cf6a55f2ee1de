import { buildCertification } from '@/test/builders/certification';

import { createFilters, matchesFilters } from './filters';

const TODAY = '2027-01-08';

it.each([
  [{ source: 'KC' }, { source: 'KC' }, { source: 'RRA' }],
  [{ status: 'active' }, { status: 'active' }, { status: 'cancelled' }],
  [{ categories: ['toy', 'power'] }, { category: 'power' }, { category: 'phone' }],
  [{ countries: ['CN'] }, { countryOfOrigin: 'CN' }, { countryOfOrigin: null }],
  [{ countries: ['unknown'] }, { countryOfOrigin: null }, { countryOfOrigin: 'CN' }],
  [{ company: { id: 'hanbit', name: '한빛전자' } }, { companyId: 'hanbit' }, { companyId: null }],
  [{ period: 'today' }, { certDate: '2027-01-08' }, { certDate: '2027-01-07' }],
  [{ period: '1w' }, { certDate: '2027-01-02' }, { certDate: '2027-01-01' }],
  [{ period: '1m' }, { certDate: '2026-12-10' }, { certDate: '2026-12-09' }],
  [{ period: '3m' }, { certDate: '2026-10-11' }, { certDate: '2026-10-10' }],
  [
    { dateRange: { from: '2026-11-01', to: '2026-11-30' } },
    { certDate: '2026-11-30' },
    { certDate: '2026-12-01' },
  ],
])('%j includes %j and excludes %j', (filterValues, includedFields, excludedFields) => {
  const filters = createFilters(filterValues);

  expect(matchesFilters(buildCertification(includedFields), filters, TODAY)).toBe(true);
  expect(matchesFilters(buildCertification(excludedFields), filters, TODAY)).toBe(false);
});
