import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { CHART_SIZES } from '@/constants/charts';
import { useColors } from '@/contexts/ThemeContext';
import { getValueY, type Plot } from '@/domain/charts/plot';

const MARGIN = CHART_SIZES.plotMargin;

type Props = { plot: Plot; ticks: readonly number[]; children: ReactNode };

/** Draws a grid line per tick, then `children`, in the plot's coordinates. */
export function PlotCanvas({ plot, ticks, children }: Props): ReactElement {
  const colors = useColors();
  const width = plot.width + 2 * MARGIN;
  const height = plot.height + 2 * MARGIN;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-MARGIN} ${-MARGIN} ${width} ${height}`}
      style={styles.canvas}
    >
      {ticks.map((tick) => {
        const y = getValueY(tick, plot);
        return <Line key={y} x2={plot.width} y1={y} y2={y} stroke={colors.border} />;
      })}
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -MARGIN, left: -MARGIN, pointerEvents: 'none' },
});
