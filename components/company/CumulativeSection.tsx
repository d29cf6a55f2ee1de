import { useMemo, type ReactElement } from 'react';

import { ChartReadout } from '@/components/charts/ChartReadout';
import { LineChart } from '@/components/charts/LineChart';
import { useChartSelection } from '@/components/charts/useChartSelection';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { useColors } from '@/contexts/ThemeContext';
import { getMonthNumber, getYear } from '@/domain/months';
import { joinPhrases } from '@/domain/phrases';
import type { CumulativeCount } from '@/integrations/api/generated';

// A longer series is labelled by year.
const MAX_LABELLED_MONTH_COUNT = 24;

export function CumulativeSection({
  points,
}: {
  points: readonly CumulativeCount[];
}): ReactElement | null {
  const colors = useColors();
  const { common, company } = useMessages();
  const { formatYearMonth } = useFormatters();
  const { selectedItem, ...selection } = useChartSelection(points, 'month');
  const values = useMemo(() => points.map(({ count }) => count), [points]);
  const point = selectedItem ?? points.at(-1);
  if (!point) return null;

  function formatAxisLabel({ month }: CumulativeCount): string | null {
    if (points.length <= MAX_LABELLED_MONTH_COUNT) return formatYearMonth(month);
    return getMonthNumber(month) === 1 ? getYear(month) : null;
  }

  const label = company.through(formatYearMonth(point.month));
  return (
    <>
      <SectionHeader title={company.cumulative} />
      <Card testID="cumulative-card">
        <ChartReadout label={label}>
          <Text variant="figure">{common.recordCount(point.count)}</Text>
        </ChartReadout>
        <LineChart
          {...selection}
          testID="cumulative-chart"
          title={company.cumulative}
          valueText={joinPhrases([label, common.recordCount(point.count)])}
          series={[{ values, color: colors.chartRra }]}
          axisLabels={points.map(formatAxisLabel)}
        />
      </Card>
    </>
  );
}
