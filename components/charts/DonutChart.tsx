import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useColors } from '@/contexts/ThemeContext';
import { buildArcPath, findArcIndex, HOLE_RATIO, layOutArcs } from '@/domain/charts/donut';

import { AnimatedPath } from './AnimatedPath';
import { ChartTouchArea } from './ChartTouchArea';
import type { ChartSelection } from './useChartSelection';

type Props = ChartSelection & {
  testID: string;
  diameter: number;
  slices: readonly { count: number; color: string }[];
  accessibilityLabel: string;
  /** Called with null for a tap in the hole. */
  onTap: (index: number | null) => void;
  /** The readout, shown in the hole. */
  children: ReactNode;
};

export function DonutChart({
  diameter,
  slices,
  selectedIndex,
  onSelect,
  onTap,
  children,
  ...viewProps
}: Props): ReactElement {
  const colors = useColors();
  const arcs = useMemo(
    () =>
      layOutArcs(
        slices.map(({ count }) => count),
        diameter / 2,
      ),
    [slices, diameter],
  );
  return (
    <ChartTouchArea
      {...viewProps}
      accessible
      accessibilityRole="image"
      onDrag={(point) => onSelect(findArcIndex(arcs, point))}
      onTap={(point) => onTap(findArcIndex(arcs, point))}
      style={[styles.donut, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={styles.canvas}>
        {arcs.map((arc, index) => (
          <AnimatedPath
            key={index}
            geometry={arc}
            initialGeometry={{ ...arc, startTurn: 1, endTurn: 1 }}
            buildPath={buildArcPath}
            fill={slices[index]?.color}
            // The outline separates slices, and would leave a seam in a full ring.
            stroke={arcs.length > 1 ? colors.card : 'none'}
            strokeWidth={SIZES.indicator}
            isDimmed={selectedIndex !== null && selectedIndex !== index}
          />
        ))}
      </Svg>
      <View style={{ width: diameter * HOLE_RATIO - SPACING.sm }}>{children}</View>
    </ChartTouchArea>
  );
}

const styles = StyleSheet.create({
  donut: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
