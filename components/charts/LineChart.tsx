import type { ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';

import { CHART_SIZES } from '@/constants/charts';
import { useColors } from '@/contexts/ThemeContext';
import { POINT_SCALE } from '@/domain/charts/indexScales';
import { MARKER_RADIUS } from '@/domain/charts/line';
import { getValueY, type Plot } from '@/domain/charts/plot';

import { SeriesLine, type Series } from './SeriesLine';
import { TimePlot, type TimeChartProps } from './TimePlot';

type Props = TimeChartProps & { series: readonly Series[] };

/** One line per series. A single series also has its area filled. */
export function LineChart({ series, ...chartProps }: Props): ReactElement {
  const { selectedIndex, axisLabels } = chartProps;
  return (
    <TimePlot
      {...chartProps}
      values={series.flatMap(({ values }) => values)}
      scale={POINT_SCALE}
      renderShapes={(plot) => (
        <>
          {series.map(({ values, color }) => (
            // Lines of different lengths cannot be interpolated, so the key remounts them.
            <SeriesLine
              key={`${color}-${values.length}`}
              values={values}
              color={color}
              plot={plot}
              hasArea={series.length === 1}
            />
          ))}
          {selectedIndex !== null && (
            <Cursor
              series={series}
              plot={plot}
              index={selectedIndex}
              itemCount={axisLabels.length}
            />
          )}
        </>
      )}
    />
  );
}

type CursorProps = Pick<Props, 'series'> & { plot: Plot; index: number; itemCount: number };

function Cursor({ series, plot, index, itemCount }: CursorProps): ReactElement {
  const colors = useColors();
  const x = POINT_SCALE.getX(index, itemCount, plot.width);
  return (
    <>
      <Line x1={x} x2={x} y2={plot.height} stroke={colors.chartOther} />
      {series.map(({ values, color }) => (
        <Circle
          key={color}
          cx={x}
          cy={getValueY(values[index] ?? 0, plot)}
          r={MARKER_RADIUS}
          fill={colors.card}
          stroke={color}
          strokeWidth={CHART_SIZES.lineWidth}
        />
      ))}
    </>
  );
}
