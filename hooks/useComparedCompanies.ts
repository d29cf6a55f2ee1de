import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { COMPARISON_COLORS } from '@/constants/charts';
import { useApiClient } from '@/contexts/ApiClientContext';
import type { CompanyAnalysis } from '@/integrations/api/generated';

/** `color` identifies the company in every part of the comparison. */
export type ComparedCompany = CompanyAnalysis & { color: string };

export type ComparedCompanies = readonly [ComparedCompany, ComparedCompany];

/** Loads both companies together, so that they cover the same 12 months. */
export function useComparedCompanies(
  firstId: string,
  secondId: string,
): UseQueryResult<ComparedCompanies> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['comparison', firstId, secondId],
    queryFn: async ({ signal }): Promise<ComparedCompanies> => {
      const [first, second] = await Promise.all([
        apiClient.getCompany(firstId, signal),
        apiClient.getCompany(secondId, signal),
      ]);
      return [
        { ...first, color: COMPARISON_COLORS.first },
        { ...second, color: COMPARISON_COLORS.second },
      ];
    },
  });
}
