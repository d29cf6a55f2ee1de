import { randomInt } from 'node:crypto';

import { publishAtAgencies } from '@/e2e/support/api';

/** Builds a KC record whose number, model and company no other record has. */
export function buildNewRecord(overrides = {}) {
  const serialNumber = randomInt(100_000, 1_000_000);
  return {
    source: 'KC',
    certNumber: `ZZ${serialNumber}-99001A`,
    productName: '무선 충전기 패드',
    modelName: `PAD-${serialNumber}`,
    companyName: `(주)시험전자${serialNumber}`,
    ...overrides,
  };
}

export async function publishNewRecord(overrides = {}) {
  const record = buildNewRecord(overrides);
  await publishAtAgencies({ newRecords: [record] });
  return record;
}
