import { useMemo, type ReactElement } from 'react';

import { useColors } from '@/contexts/ThemeContext';
import { layOutBars } from '@/domain/charts/bars';
import { BAND_SCALE } from '@/domain/charts/indexScales';
import type { Plot } from '@/domain/charts/plot';
import { buildRectanglePath } from '@/domain/charts/rectangle';
import { getSplitTotal, type SourceSplit } from '@/domain/sourceSplit';

import { AnimatedPath } from './AnimatedPath';
import { TimePlot, type TimeChartProps } from './TimePlot';

const SEGMENTS = [
  { source: 'rra', color: 'chartRra' },
  { source: 'kc', color: 'chartKc' },
] as const;

type Props = TimeChartProps & { splits: readonly SourceSplit[] };

/** One bar per item, split by source. */
export function StackedBarChart({ splits, ...chartProps }: Props): ReactElement {
  return (
    <TimePlot
      {...chartProps}
      values={splits.map(getSplitTotal)}
      scale={BAND_SCALE}
      renderShapes={(plot) => (
        <Bars splits={splits} plot={plot} selectedIndex={chartProps.selectedIndex} />
      )}
    />
  );
}

type BarsProps = Pick<Props, 'splits' | 'selectedIndex'> & { plot: Plot };

function Bars({ splits, plot, selectedIndex }: BarsProps): ReactElement[] {
  const colors = useColors();
  const bars = useMemo(() => layOutBars(splits, plot), [splits, plot]);
  return bars.flatMap((bar, index) =>
    SEGMENTS.map(({ source, color }) => (
      <AnimatedPath
        key={`${source}-${index}`}
        geometry={bar[source]}
        initialGeometry={{ ...bar[source], y: plot.height, height: 0 }}
        buildPath={buildRectanglePath}
        fill={colors[color]}
        isDimmed={selectedIndex !== null && selectedIndex !== index}
      />
    )),
  );
}
