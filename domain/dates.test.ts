import { addDays, getKstDate, getKstTime } from './dates';

it.each([
  ['2027-01-07T14:59:59Z', '2027-01-07'],
  ['2027-01-07T15:00:00Z', '2027-01-08'],
  ['2027-01-07T12:00:00-08:00', '2027-01-08'],
])('puts %s on the KST date %s', (instant, expectedDate) => {
  expect(getKstDate(instant)).toBe(expectedDate);
});

it('writes KST midnight as 00:00', () => {
  expect(getKstTime('2027-01-07T15:00:00Z')).toBe('00:00');
});

it.each([
  ['2027-01-01', -1, '2026-12-31'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-03-08', 1, '2026-03-09'],
])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});
