import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { CHART_SIZES } from '@/constants/charts';
import { SPACING } from '@/constants/spacing';
import { formatCount } from '@/domain/numberFormat';

type Props = {
  rank: number;
  name: string;
  count: number;
  /** The count whose bar fills the row. */
  maxCount: number;
  /** The bar, which is given a width in proportion to `count`. */
  children: ReactNode;
};

export function RankingRow({ rank, name, count, maxCount, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text weight="bold" color="accent" isTabular style={styles.rank}>
        {rank}
      </Text>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text weight="semiBold" color="textStrong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text weight="bold" color="textStrong" isTabular>
            {formatCount(count)}
          </Text>
        </View>
        <View style={{ width: `${(count / maxCount) * 100}%` }}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.inlineGap,
    paddingVertical: SPACING.md,
  },
  rank: { minWidth: CHART_SIZES.rankWidth },
  content: { flex: 1, gap: SPACING.xs },
  heading: { flexDirection: 'row', gap: SPACING.md },
  name: { flex: 1 },
});
