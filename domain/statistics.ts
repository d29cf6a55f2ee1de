import type { Source, Statistics } from '@/integrations/api/generated';

import { formatPercent } from './numberFormat';
import type { SearchFilters } from './search/filters';

export const STATISTICS_PERIODS = ['all', '1m', '3m'] as const;

export type StatisticsSelection = {
  source: Source | null;
  period: (typeof STATISTICS_PERIODS)[number];
};

/** A reply with the selection that it answers, which lags the controls while the next one loads. */
export type SelectedStatistics = Statistics & StatisticsSelection;

/** Uses the reply's dates, not its period, which would select other records after midnight. */
export function getStatisticsFilters({
  source,
  period,
  dateFrom,
  dateTo,
}: SelectedStatistics): Partial<SearchFilters> {
  return { source, dateRange: period === 'all' ? null : { from: dateFrom, to: dateTo } };
}

export function formatChangePercent(percent: number): string {
  const magnitude = formatPercent(Math.abs(percent));
  if (percent === 0) return magnitude;
  return percent > 0 ? `+${magnitude}` : `-${magnitude}`;
}
