import chunk from 'lodash/chunk';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/spacing';

type Props = { columnCount: number; style?: StyleProp<ViewStyle>; children: ReactElement[] };

/** Fills its columns from top to bottom, so that each reads in rank order. */
export function LegendGrid({ columnCount, style, children }: Props): ReactElement {
  const columns = chunk(children, Math.ceil(children.length / columnCount));
  return (
    <View style={[styles.grid, style]}>
      {columns.map((rows, index) => (
        <View key={index} style={styles.column}>
          {rows}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1 },
});
