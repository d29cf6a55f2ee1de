import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import type { SelectedStatistics, StatisticsSelection } from '@/domain/statistics';

import { useRefetchOnFocus } from './useRefetchOnFocus';

const QUERY_KEY = ['statistics'];

/** Keeps the previous selection's figures while the next load, so that the charts can animate. */
export function useStatistics({
  source,
  period,
}: StatisticsSelection): UseQueryResult<SelectedStatistics> {
  const apiClient = useApiClient();
  useRefetchOnFocus(QUERY_KEY);
  return useQuery({
    queryKey: [...QUERY_KEY, source, period],
    queryFn: async ({ signal }) => ({
      ...(await apiClient.getStats({ source, period }, signal)),
      source,
      period,
    }),
    placeholderData: keepPreviousData,
  });
}
