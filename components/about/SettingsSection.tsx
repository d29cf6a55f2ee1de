import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useLanguage, useMessages } from '@/contexts/LanguageContext';
import type { Language } from '@/domain/language';
import {
  APPEARANCES,
  setAppearance,
  setLanguage,
  usePreferencesStore,
} from '@/stores/preferencesStore';

// Each language is named in itself, so that it can be found from the other one.
const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
];

export function SettingsSection(): ReactElement {
  const { settings } = useMessages().about;
  const language = useLanguage();
  const appearance = usePreferencesStore((state) => state.appearance);
  const appearanceOptions = APPEARANCES.map((value) => ({
    value,
    label: settings.appearances[value],
  }));

  return (
    <>
      <SectionHeader title={settings.title} />
      <Card style={styles.card}>
        <Text variant="small" weight="semiBold">
          {settings.language}
        </Text>
        <Segments
          variant="filled"
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
        <Text variant="small" weight="semiBold" style={styles.laterLabel}>
          {settings.appearance}
        </Text>
        <Segments
          variant="filled"
          options={appearanceOptions}
          value={appearance}
          onChange={setAppearance}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  laterLabel: { marginTop: SPACING.xs },
});
