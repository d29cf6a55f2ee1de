import { NOW, subtractHours, TODAY } from '@/test/clock';

import { buildCertification } from './certification';

const LAST_SYNCED_AT = subtractHours(NOW, 1);

export function buildSource(overrides = {}) {
  return {
    source: 'RRA',
    lastSyncedAt: LAST_SYNCED_AT,
    lastUpdatedAt: LAST_SYNCED_AT,
    firstCertDate: '2011-01-03',
    ...overrides,
  };
}

export function buildSources(overrides = {}) {
  return ['RRA', 'KC'].map((source) => buildSource({ source, ...overrides }));
}

export function buildHome(overrides = {}) {
  return {
    date: TODAY,
    todayCounts: { total: 412, rra: 187, kc: 225 },
    weekCounts: { total: 2186, rra: 1004, kc: 1182 },
    recordCounts: { total: 1_874_302, rra: 812_000, kc: 1_062_302 },
    companyCounts: { total: 142_518, rra: 79_000, kc: 81_000 },
    latestItems: [buildCertification({ id: 'latest-1', modelName: 'LATEST-1' })],
    majorBrandItems: [],
    lastSyncedAt: LAST_SYNCED_AT,
    sources: buildSources(),
    ...overrides,
  };
}
