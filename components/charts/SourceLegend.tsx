import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SOURCES } from '@/constants/sources';
import { SPACING } from '@/constants/spacing';
import { useColors } from '@/contexts/ThemeContext';
import type { Source } from '@/integrations/api/generated';

import { Swatch } from './Swatch';

/** Names the colour of `source`, or else of both sources. */
export function SourceLegend({ source }: { source?: Source | null }): ReactElement {
  const sources = source ? [source] : SOURCES;
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      {sources.map((name) => (
        <View key={name} style={styles.entry}>
          <Swatch color={name === 'RRA' ? colors.chartRra : colors.chartKc} />
          <Text variant="caption">{name}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: SPACING.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
