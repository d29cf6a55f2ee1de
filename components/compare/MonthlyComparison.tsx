import sum from 'lodash/sum';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartReadout } from '@/components/charts/ChartReadout';
import { LineChart } from '@/components/charts/LineChart';
import { Swatch } from '@/components/charts/Swatch';
import { useChartSelection } from '@/components/charts/useChartSelection';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { formatCount } from '@/domain/numberFormat';
import { joinPhrases } from '@/domain/phrases';
import { getSplitTotal } from '@/domain/sourceSplit';
import type { ComparedCompanies } from '@/hooks/useComparedCompanies';

export function MonthlyComparison({ companies }: { companies: ComparedCompanies }): ReactElement {
  const messages = useMessages();
  const { formatMonth, formatYearMonth } = useFormatters();
  const months = companies[0].monthly;
  const { selectedItem, selectedIndex, onSelect } = useChartSelection(months, 'month');
  const series = useMemo(
    () =>
      companies.map(({ company, color, monthly }) => ({
        name: company.name,
        color,
        values: monthly.map(getSplitTotal),
      })),
    [companies],
  );
  const label = selectedItem ? formatYearMonth(selectedItem.month) : messages.company.last12Months;
  const figures = series.map(({ name, color, values }) => ({
    name,
    color,
    countText: formatCount(selectedIndex === null ? sum(values) : (values[selectedIndex] ?? 0)),
  }));

  return (
    <>
      <SectionHeader title={messages.company.monthly} />
      <Card>
        <ChartReadout label={label}>
          {figures.map(({ name, color, countText }) => (
            <View key={color} style={styles.figure}>
              <Text variant="title">{countText}</Text>
              <View style={styles.legend}>
                <Swatch color={color} />
                <Text variant="caption" numberOfLines={1} style={styles.name}>
                  {name}
                </Text>
              </View>
            </View>
          ))}
        </ChartReadout>
        <LineChart
          testID="monthly-comparison-chart"
          title={messages.company.monthly}
          valueText={joinPhrases([
            label,
            ...figures.map(({ name, countText }) => `${name} ${countText}`),
          ])}
          series={series}
          axisLabels={months.map(({ month }) => messages.charts.axisMonth(formatMonth(month)))}
          selectedIndex={selectedIndex}
          onSelect={onSelect}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, paddingVertical: SPACING.xxs },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flex: 1 },
});
