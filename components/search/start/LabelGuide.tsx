import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SourceBadge } from '@/components/ui/SourceBadge';
import { Text } from '@/components/ui/Text';
import { SOURCES } from '@/constants/sources';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';

const EXAMPLE_NUMBERS = { RRA: 'R-C-ABC-MODEL01', KC: 'HU07123-17001A' };

/** Shows where a product's label has its number, and what each agency's numbers look like. */
export function LabelGuide(): ReactElement {
  const messages = useMessages().search.labelGuide;
  return (
    <>
      <SectionHeader title={messages.title} />
      <Card style={styles.card}>
        <Text variant="small">{messages.message}</Text>
        {SOURCES.map((source) => (
          <View key={source} accessible style={styles.example}>
            <SourceBadge source={source} />
            <Text weight="bold" style={styles.number}>
              {EXAMPLE_NUMBERS[source]}
            </Text>
            <Text variant="caption">{messages.kinds[source]}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  example: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  number: { flexGrow: 1 },
});
