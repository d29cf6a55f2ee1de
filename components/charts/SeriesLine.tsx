import { useId, useMemo, type ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { CHART_OPACITIES, CHART_SIZES } from '@/constants/charts';
import { SIZES } from '@/constants/sizes';
import { useColors } from '@/contexts/ThemeContext';
import { buildAreaPath, buildEndMarkerPath, buildLinePath, layOutLine } from '@/domain/charts/line';
import type { Plot } from '@/domain/charts/plot';

import { AnimatedPath } from './AnimatedPath';

export type Series = { values: readonly number[]; color: string };

type Props = Series & { plot: Plot; hasArea: boolean };

/** A line that rises from the baseline and ends in a marker. */
export function SeriesLine({ values, color, plot, hasArea }: Props): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  const geometry = useMemo(() => layOutLine(values, plot), [values, plot]);
  const zeros = values.map(() => 0);
  const shape = { geometry, initialGeometry: layOutLine(zeros, plot) };
  return (
    <>
      {hasArea && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={CHART_OPACITIES.area} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <AnimatedPath {...shape} buildPath={buildAreaPath} fill={`url(#${gradientId})`} />
        </>
      )}
      <AnimatedPath
        {...shape}
        buildPath={buildLinePath}
        fill="none"
        stroke={color}
        strokeWidth={CHART_SIZES.lineWidth}
      />
      <AnimatedPath
        {...shape}
        buildPath={buildEndMarkerPath}
        fill={color}
        stroke={colors.card}
        strokeWidth={SIZES.indicator}
      />
    </>
  );
}
