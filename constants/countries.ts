import english from 'cldr-localenames-full/main/en/territories.json';

// CLDR also gives two-letter codes to these unions and placeholders.
const NON_COUNTRY_CODES = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

export const COUNTRY_CODES = Object.keys(english.main.en.localeDisplayNames.territories).filter(
  (code) => /^[A-Z]{2}$/.test(code) && !NON_COUNTRY_CODES.includes(code),
);

/** Frequent countries of origin, which the Filter sheet offers without typing. */
export const COMMON_COUNTRY_CODES = [
  'CN',
  'KR',
  'VN',
  'TW',
  'US',
  'JP',
  'DE',
  'TH',
  'ID',
  'IN',
  'IT',
];
