import { formatChangePercent, getStatisticsFilters } from './statistics';

const DATES = { dateFrom: '2026-12-10', dateTo: '2027-01-08' };

it('filters a period by the dates of the reply', () => {
  expect(getStatisticsFilters({ ...DATES, source: 'KC', period: '1m' })).toEqual({
    source: 'KC',
    dateRange: { from: DATES.dateFrom, to: DATES.dateTo },
  });
});

it('filters all time by no dates', () => {
  expect(getStatisticsFilters({ ...DATES, source: null, period: 'all' }).dateRange).toBeNull();
});

it.each([
  [6.2, '+6.2%'],
  [-12, '-12.0%'],
  [0, '0.0%'],
  [-0, '0.0%'],
  [1250, '+1,250.0%'],
])('formats a change of %d as %s', (percent, expectedText) => {
  expect(formatChangePercent(percent)).toBe(expectedText);
});
