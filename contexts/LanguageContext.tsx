import { useLocales } from 'expo-localization';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';

import { createDateFormatters, type DateFormatters } from '@/domain/dateFormat';
import { selectLanguage, type Language } from '@/domain/language';
import { UNKNOWN_COUNTRY } from '@/domain/search/filters';
import { useKstDate } from '@/hooks/useKstDate';
import { MESSAGES } from '@/locales';
import { getCountryName } from '@/locales/countries';
import type { Messages } from '@/locales/ko';
import { usePreferencesStore } from '@/stores/preferencesStore';

export type Formatters = DateFormatters & {
  /** A record without a country has `null`, and statistics count it under `unknown`. */
  formatCountry: (code: string | null) => string;
};

type Localization = { language: Language; today: string; formatters: Formatters };

const LanguageContext = createContext<Localization | null>(null);

function createLocalization(language: Language, today: string): Localization {
  const formatters: Formatters = {
    ...createDateFormatters(language, today),
    formatCountry: (code) =>
      code === null || code === UNKNOWN_COUNTRY
        ? MESSAGES[language].common.unknownCountry
        : getCountryName(code, language),
  };
  return { language, today, formatters };
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const deviceLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const language = usePreferencesStore((state) => state.language) ?? deviceLanguage;
  const today = useKstDate();
  const localization = useMemo(() => createLocalization(language, today), [language, today]);
  return <LanguageContext value={localization}>{children}</LanguageContext>;
}

function useLocalization(): Localization {
  const localization = use(LanguageContext);
  if (localization === null)
    throw new Error('LanguageContext is null: LanguageProvider is missing');
  return localization;
}

export function useLanguage(): Language {
  return useLocalization().language;
}

export function useMessages(): Messages {
  return MESSAGES[useLanguage()];
}

export function useFormatters(): Formatters {
  return useLocalization().formatters;
}

/** Returns the current KST date. */
export function useToday(): string {
  return useLocalization().today;
}
