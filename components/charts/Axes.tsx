import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { CHART_SIZES } from '@/constants/charts';
import { SPACING } from '@/constants/spacing';
import { MAX_FONT_SCALES, TEXT_VARIANTS } from '@/constants/typography';
import { useLanguage } from '@/contexts/LanguageContext';
import { selectAxisLabels, type AxisLabel } from '@/domain/charts/axisLabels';
import { formatCompactCount } from '@/domain/numberFormat';

const { fontSize, lineHeight } = TEXT_VARIANTS.caption;

function AxisText(textProps: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALES.control}
      {...textProps}
    />
  );
}

/** `ticks` are evenly spaced, from the bottom of the plot to its top. */
export function ValueAxis({ ticks }: { ticks: readonly number[] }): ReactElement {
  const language = useLanguage();
  return (
    <View aria-hidden style={styles.valueAxis}>
      {ticks.map((tick) => (
        <AxisText key={tick} align="right">
          {formatCompactCount(tick, language)}
        </AxisText>
      ))}
    </View>
  );
}

/** Shows as many of `labels` as fit. */
export function TimeAxis({ labels }: { labels: readonly AxisLabel[] }): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.control);
  return (
    <View aria-hidden style={styles.timeAxis}>
      {selectAxisLabels(labels, fontSize * fontScale).map(({ text, x }) => (
        <AxisText key={x} align="center" style={[styles.timeLabel, { left: x }]}>
          {text}
        </AxisText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueAxis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    width: CHART_SIZES.valueAxisWidth,
    marginVertical: -lineHeight / 2,
  },
  timeAxis: { height: lineHeight, marginTop: SPACING.sm },
  timeLabel: {
    position: 'absolute',
    width: CHART_SIZES.axisLabelWidth,
    marginLeft: -CHART_SIZES.axisLabelWidth / 2,
  },
});
