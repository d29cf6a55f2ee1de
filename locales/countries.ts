/** Country names from Unicode CLDR, bundled because Hermes has no Intl.DisplayNames. */
import english from 'cldr-localenames-full/main/en/territories.json';
import korean from 'cldr-localenames-full/main/ko/territories.json';

import type { Language } from '@/domain/language';

const TERRITORY_NAMES: Record<Language, Record<string, string>> = {
  ko: korean.main.ko.localeDisplayNames.territories,
  en: english.main.en.localeDisplayNames.territories,
};

// The default names of these codes are formal ones, such as "Hong Kong SAR China".
const SHORT_NAME_CODES = ['HK', 'MO', 'PS'];

/** `code` is ISO 3166-1 alpha-2. A code that CLDR lacks is returned unchanged. */
export function getCountryName(code: string, language: Language): string {
  const key = SHORT_NAME_CODES.includes(code) ? `${code}-alt-short` : code;
  return TERRITORY_NAMES[language][key] ?? code;
}
