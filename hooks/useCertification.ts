import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import type { CertificationDetail } from '@/integrations/api/generated';
import { refreshSavedRecord } from '@/stores/savedRecordsStore';

/** Loads one record, and updates its snapshot if it is saved. */
export function useCertification(id: string): UseQueryResult<CertificationDetail> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['certification', id],
    queryFn: async ({ signal }) => {
      const detail = await apiClient.getCertification(id, signal);
      refreshSavedRecord(detail);
      return detail;
    },
    // A cached copy can be older than the row or the snapshot, and would then hide a recall.
    gcTime: 0,
  });
}
