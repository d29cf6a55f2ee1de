import type { ReactElement } from 'react';

import { RegistrationsCard } from '@/components/analysis/RegistrationsCard';
import { SourceLegend } from '@/components/charts/SourceLegend';
import { Badge } from '@/components/ui/Badge';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { containsMonthStart, getYear } from '@/domain/months';
import { formatChangePercent, type SelectedStatistics } from '@/domain/statistics';
import type { TrendBucket } from '@/integrations/api/generated';

export function TrendCard({ statistics }: { statistics: SelectedStatistics }): ReactElement {
  const messages = useMessages().statistics;
  const { formatDate, formatMonth, formatMonthDay, formatWeekdayDate } = useFormatters();
  const { source, period, trendInterval, changePercent } = statistics;

  function formatBucket({ dateFrom, dateTo }: TrendBucket): string {
    if (trendInterval === 'year') return messages.year(getYear(dateFrom));
    if (trendInterval === 'week') return `${formatMonthDay(dateFrom)} – ${formatMonthDay(dateTo)}`;
    return formatWeekdayDate(dateFrom);
  }

  function formatAxisLabel({ dateFrom, dateTo }: TrendBucket): string | null {
    if (trendInterval === 'year') return getYear(dateFrom);
    if (trendInterval === 'day') return formatMonthDay(dateFrom);
    return containsMonthStart({ from: dateFrom, to: dateTo }) ? formatMonth(dateTo) : null;
  }

  const buckets = statistics.trend.map((bucket) => ({
    ...bucket,
    label: formatBucket(bucket),
    axisLabel: formatAxisLabel(bucket),
    dateRange: { from: bucket.dateFrom, to: bucket.dateTo },
  }));
  const badge = period !== 'all' && changePercent !== null && (
    <Badge
      label={messages.change(period, formatChangePercent(changePercent))}
      tone={changePercent > 0 ? 'accent' : 'neutral'}
    />
  );

  return (
    <RegistrationsCard
      title={messages.trendTitles[trendInterval]}
      buckets={buckets}
      filters={{ source }}
      summary={{
        label: `${formatDate(statistics.dateFrom)} – ${formatDate(statistics.dateTo)}`,
        accessory: <SourceLegend source={source} />,
        badge,
      }}
    />
  );
}
