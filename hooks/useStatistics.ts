import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/contexts/ApiClientContext';
import type { SelectedStatistics, StatisticsSelection } from '@/domain/statistics';

/** Keeps the previous selection's figures while the next load, so that the charts can animate. */
export function useStatistics({
  source,
  period,
}: StatisticsSelection): UseQueryResult<SelectedStatistics> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['statistics', source, period],
    queryFn: async ({ signal }) => ({
      ...(await apiClient.getStats({ source, period }, signal)),
      source,
      period,
    }),
    placeholderData: keepPreviousData,
    // A tab stays mounted; resubscribing on return is what refreshes stale figures.
    subscribed: useIsFocused(),
  });
}
