import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';

type Props = {
  label: string;
  /** The left and the right cell, each with an accessibility label that includes `label`. */
  children: ReactNode[];
};

export function ComparisonRow({ label, children: [leftCell, rightCell] }: Props): ReactElement {
  return (
    <View testID="comparison-row" style={styles.row}>
      <View style={styles.cell}>{leftCell}</View>
      <Text aria-hidden variant="small" align="center" style={styles.label}>
        {label}
      </Text>
      <View style={styles.cell}>{rightCell}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
  cell: { flex: 4 },
  label: { flex: 3 },
});
