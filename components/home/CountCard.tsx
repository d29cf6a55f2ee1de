import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { SplitBar } from '@/components/ui/SplitBar';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/constants/colors';
import { SOURCE_TONES } from '@/constants/sources';
import { SPACING } from '@/constants/spacing';
import { useLanguage } from '@/contexts/LanguageContext';
import { formatCompactCount, formatCount } from '@/domain/numberFormat';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { Source, SourceCounts } from '@/integrations/api/generated';

type Props = { label: string; counts: SourceCounts; onPress: () => void };

export function CountCard({ label, counts: { total, rra, kc }, onPress }: Props): ReactElement {
  const isCompact = useIsCompactLayout();
  const summary = `${label}: ${formatCount(total)} (RRA ${formatCount(rra)}, KC ${formatCount(kc)})`;

  return (
    <Pressable accessibilityLabel={summary} onPress={onPress} style={styles.fill}>
      <Card isPadded={false} style={[styles.card, isCompact && styles.compactCard]}>
        <View style={styles.heading}>
          <Text variant={isCompact ? 'caption' : 'small'} weight="semiBold" style={styles.fill}>
            {label}
          </Text>
          <Icon name="chevron-forward" size="xs" />
        </View>
        <View style={styles.figures}>
          <Text variant={isCompact ? 'title' : 'figure'} numberOfLines={1} adjustsFontSizeToFit>
            {formatCount(total)}
          </Text>
          <SplitBar rra={rra} kc={kc} />
          <View style={styles.sourceCounts}>
            <SourceCount source="RRA" count={rra} />
            <SourceCount source="KC" count={kc} />
          </View>
        </View>
      </Card>
    </Pressable>
  );
}

function SourceCount({ source, count }: { source: Source; count: number }): ReactElement {
  const language = useLanguage();
  return (
    <Text variant="caption">
      <Text variant="caption" weight="bold" color={TONES[SOURCE_TONES[source]].foreground}>
        {source}
      </Text>{' '}
      {formatCompactCount(count, language)}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: SPACING.md,
  },
  compactCard: { paddingHorizontal: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  figures: { gap: SPACING.inlineGap },
  sourceCounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
