import { formatCompactCount, formatCount, formatPercent, formatShare } from './numberFormat';

it('groups the digits of a count', () => {
  expect(formatCount(1_874_302)).toBe('1,874,302');
});

it.each([
  [9_999, 'ko', '9,999'],
  [10_000, 'ko', '1만'],
  [79_400, 'ko', '7.9만'],
  [105_996, 'ko', '10만'],
  [1_061_000, 'ko', '106만'],
  [79_400, 'en', '79K'],
  [999_700, 'en', '999K'],
  [1_161_000, 'en', '1.1M'],
])('abbreviates %i in %s as %s', (count, language, expectedText) => {
  expect(formatCompactCount(count, language)).toBe(expectedText);
});

it('writes a whole percentage with one decimal', () => {
  expect(formatPercent(25)).toBe('25.0%');
});

it.each([
  [{ count: 0, share: 0 }, '0.0%'],
  [{ count: 12, share: 0 }, '<0.1%'],
  [{ count: 60, share: 0.1 }, '0.1%'],
])('writes the share %j as %s', (share, expectedText) => {
  expect(formatShare(share)).toBe(expectedText);
});
