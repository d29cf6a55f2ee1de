import { getCountryName } from './countries';

it.each([
  ['KR', 'ko', '대한민국'],
  ['KR', 'en', 'South Korea'],
  ['TW', 'ko', '대만'],
  ['HK', 'ko', '홍콩'],
  ['HK', 'en', 'Hong Kong'],
  ['MO', 'ko', '마카오'],
  ['PS', 'en', 'Palestine'],
  ['US', 'en', 'United States'],
])('names %s in %s as %s', (code, language, expectedName) => {
  expect(getCountryName(code, language)).toBe(expectedName);
});

it('returns an unassigned code unchanged', () => {
  expect(getCountryName('QQ', 'ko')).toBe('QQ');
});
