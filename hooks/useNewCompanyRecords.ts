import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import type { SavedCompany } from '@/domain/saved/savedCompany';
import type { CertificationItem, CompanyItem } from '@/integrations/api/generated';

const MAX_RECORD_COUNT = 100;

/**
 * Loads what was collected for a saved company since the previous visit. A record can surface
 * with an old date, so the first page of the company's records need not hold it.
 */
export function useNewCompanyRecords(
  previousVisit: SavedCompany | undefined,
  loadedCompany: CompanyItem | undefined,
): CertificationItem[] {
  const apiClient = useApiClient();
  const companyId = previousVisit?.companyId;
  const collectedAfter = previousVisit?.lastSeenAt;
  const { data } = useQuery({
    queryKey: ['new-company-records', companyId, collectedAfter],
    queryFn: ({ signal }) =>
      apiClient.searchCertifications(
        { companyId, collectedAfter, limit: MAX_RECORD_COUNT },
        signal,
      ),
    enabled: Boolean(
      previousVisit && loadedCompany && loadedCompany.totalCount > previousVisit.lastSeenCount,
    ),
  });
  return data?.items ?? [];
}
