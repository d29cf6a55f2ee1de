import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import type { SearchCount, SearchCriteria } from '@/integrations/api/generated';

/** The count is its own request, so that it never delays the records. */
export function useSearchCount(criteria: SearchCriteria): SearchCount | undefined {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['search', criteria, 'count'],
    queryFn: ({ signal }) => apiClient.countCertifications(criteria, signal),
    gcTime: 0,
    refetchOnMount: 'always',
  }).data;
}
