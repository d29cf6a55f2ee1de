export const LANGUAGES = ['ko', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language in `deviceLanguageCodes`, or English. */
export function selectLanguage(deviceLanguageCodes: (string | null)[]): Language {
  return deviceLanguageCodes.find((code) => code === 'ko' || code === 'en') ?? 'en';
}
