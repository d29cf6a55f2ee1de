import clamp from 'lodash/clamp';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { Text } from '@/components/ui/Text';
import { CHART_SIZES } from '@/constants/charts';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import type { IndexScale } from '@/domain/charts/indexScales';
import { getValueTicks, type Plot, type Point } from '@/domain/charts/plot';

import { TimeAxis, ValueAxis } from './Axes';
import { ChartTouchArea } from './ChartTouchArea';
import { PlotCanvas } from './PlotCanvas';
import type { ChartSelection } from './useChartSelection';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The props that every chart over time takes. */
export type TimeChartProps = ChartSelection & {
  testID: string;
  /** The chart's name for screen readers. */
  title: string;
  /** The readout in words, for screen readers. */
  valueText: string;
  /** One per item; null leaves an item unlabelled. */
  axisLabels: readonly (string | null)[];
};

type Props = TimeChartProps & {
  /** Every value that the axis must reach. */
  values: readonly number[];
  scale: IndexScale;
  renderShapes: (plot: Plot) => ReactElement;
};

/** The axes of a chart, and the selection of its items by touch or by screen reader. */
export function TimePlot({
  testID,
  title,
  valueText,
  axisLabels,
  values,
  scale,
  selectedIndex,
  onSelect,
  renderShapes,
}: Props): ReactElement {
  const messages = useMessages();
  const [width, setWidth] = useState(0);
  const itemCount = axisLabels.length;
  const ticks = getValueTicks(values);
  const maxValue = Math.max(...ticks);
  const plot = useMemo(
    () => ({ width, height: CHART_SIZES.plotHeight, maxValue }),
    [width, maxValue],
  );
  const labels = axisLabels.flatMap((text, index) =>
    text === null ? [] : { text, x: scale.getX(index, itemCount, width) },
  );

  function toggleSelection({ x }: Point): void {
    const index = scale.getIndex(x, itemCount, width);
    onSelect(index === selectedIndex ? null : index);
  }

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const lastIndex = itemCount - 1;
    onSelect(selectedIndex === null ? lastIndex : clamp(selectedIndex + step, 0, lastIndex));
  }

  return (
    <View>
      <View style={styles.row}>
        <ChartTouchArea
          testID={testID}
          accessible
          accessibilityRole="adjustable"
          accessibilityLabel={messages.charts.chartName(title)}
          aria-valuetext={valueText}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={stepSelection}
          onDrag={({ x }) => onSelect(scale.getIndex(x, itemCount, width))}
          onTap={toggleSelection}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && (
            <PlotCanvas plot={plot} ticks={ticks}>
              {renderShapes(plot)}
            </PlotCanvas>
          )}
          {values.every((value) => value === 0) && (
            <Text variant="small" align="center" style={styles.emptyMessage}>
              {messages.charts.noRecords}
            </Text>
          )}
        </ChartTouchArea>
        <ValueAxis ticks={ticks} />
      </View>
      <TimeAxis labels={width > 0 ? labels : []} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: SPACING.lg },
  plot: { flex: 1, height: CHART_SIZES.plotHeight },
  emptyMessage: { marginTop: SPACING.xl },
});
