import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Swatch } from '@/components/charts/Swatch';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { formatShare } from '@/domain/numberFormat';
import { joinPhrases } from '@/domain/phrases';
import type { Share } from '@/integrations/api/generated';

export type LegendEntry = Share & { label: string; color: string; openRecords: () => void };

type Props = {
  entry: LegendEntry;
  onPress: () => void;
  /** Defined only for a row that expands. */
  isExpanded?: boolean;
};

export function LegendRow({ entry, onPress, isExpanded }: Props): ReactElement {
  const { common } = useMessages();
  const percent = formatShare(entry);
  return (
    <Pressable
      accessibilityLabel={joinPhrases([entry.label, percent, common.recordCount(entry.count)])}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <Swatch color={entry.color} />
      <View style={styles.name}>
        <Text variant="rowText" numberOfLines={2} style={styles.label}>
          {entry.label}
        </Text>
        {isExpanded !== undefined && (
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="xs" />
        )}
      </View>
      <Text variant="rowText" weight="bold" color="textStrong" isTabular>
        {percent}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.inlineGap,
    minHeight: SIZES.touchTarget,
  },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
