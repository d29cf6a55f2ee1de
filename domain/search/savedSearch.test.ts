import { buildCertification } from '@/test/builders/certification';

import { getVisitTime, isNewRecord } from './savedSearch';

it('dates a visit by the time that it loaded', () => {
  const records = [
    buildCertification({ discoveredAt: '2027-01-08T05:00:00Z' }),
    buildCertification({ discoveredAt: null }),
  ];

  expect(getVisitTime(Date.parse('2027-01-08T07:30:00Z'), records)).toBe(
    '2027-01-08T07:30:00.000Z',
  );
});

it("leaves no loaded record new when the device's clock is behind the server's", () => {
  const record = buildCertification({ discoveredAt: '2027-01-08T08:00:00.123456Z' });

  const lastSeenAt = getVisitTime(Date.parse('2027-01-08T07:30:00Z'), [record]);

  expect(lastSeenAt).toBe('2027-01-08T08:00:00.124Z');
  expect(isNewRecord(record, lastSeenAt)).toBe(false);
});

it('compares timestamps across offsets', () => {
  const record = buildCertification({ discoveredAt: '2027-01-08T09:00:00+09:00' });

  expect(isNewRecord(record, '2027-01-08T01:00:00.000Z')).toBe(false);
});
