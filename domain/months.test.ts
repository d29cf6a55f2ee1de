import { containsMonthStart, getMonthRange } from './months';

it.each([
  ['2026-04', '2026-04-30'],
  ['2026-12', '2026-12-31'],
  ['2026-02', '2026-02-28'],
  ['2028-02', '2028-02-29'],
])('ranges the month %s through %s', (month, expectedLastDay) => {
  expect(getMonthRange(month)).toEqual({ from: `${month}-01`, to: expectedLastDay });
});

it.each([
  ['2026-12-26', '2027-01-01', true],
  ['2027-01-01', '2027-01-07', true],
  ['2027-01-02', '2027-01-08', false],
])('tells whether %s to %s contains the first day of a month: %s', (from, to, expected) => {
  expect(containsMonthStart({ from, to })).toBe(expected);
});
