import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorStateView } from '@/components/ui/ErrorStateView';
import { StateView } from '@/components/ui/StateView';
import { useMessages } from '@/contexts/LanguageContext';
import type { SelectedStatistics } from '@/domain/statistics';

import { StatisticsContent } from './StatisticsContent';
import { StatisticsSkeleton } from './StatisticsSkeleton';

type Props = { query: UseQueryResult<SelectedStatistics>; onShowAllTime: () => void };

/** The statistics, or the loading, error or empty state in their place. */
export function StatisticsBody({ query, onShowAllTime }: Props): ReactElement {
  const { emptyPeriod, emptySource } = useMessages().statistics;
  const { data, error, refetch } = query;
  if (!data)
    return error ? <ErrorStateView error={error} onRetry={refetch} /> : <StatisticsSkeleton />;
  if (data.total > 0) return <StatisticsContent statistics={data} />;

  const isAllTime = data.period === 'all';
  const { action, ...texts } = isAllTime ? emptySource : emptyPeriod;
  const onPress = isAllTime ? () => refetch() : onShowAllTime;
  return (
    <StateView
      icon="stats-chart-outline"
      tone="accent"
      {...texts}
      action={{ label: action, onPress }}
    />
  );
}
