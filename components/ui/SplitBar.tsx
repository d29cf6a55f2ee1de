import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useColors } from '@/contexts/ThemeContext';

type Props = { rra: number; kc: number };

/** Divides its full width between the two sources. With no records it is an empty track. */
export function SplitBar({ rra, kc }: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, rra + kc === 0 && { backgroundColor: colors.border }]}>
      {rra > 0 && <View style={[styles.part, { flex: rra, backgroundColor: colors.chartRra }]} />}
      {kc > 0 && <View style={[styles.part, { flex: kc, backgroundColor: colors.chartKc }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xxs, height: SIZES.bar, borderRadius: RADII.round },
  part: { minWidth: SIZES.bar, borderRadius: RADII.round },
});
