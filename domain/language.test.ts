import { selectLanguage } from './language';

it.each([
  [['ko', 'en'], 'ko'],
  [['en', 'ko'], 'en'],
  [['ja', 'ko'], 'ko'],
  [['ja', null], 'en'],
])('selects from the device languages %j the language %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});
