import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';

type Props = {
  /** The period that the figures cover. */
  label: string;
  /** Shown opposite the label. */
  accessory?: ReactNode;
  /** The figures. */
  children: ReactNode;
};

/** The text above a chart. It never shrinks, so that the chart stays still under the finger. */
export function ChartReadout({ label, accessory, children }: Props): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      <View style={styles.heading}>
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
        {accessory}
      </View>
      <View style={styles.figures}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  label: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    // As a later sibling, this row would take the lower part of the accessory's touch target.
    pointerEvents: 'none',
  },
});
