import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApiClient } from '@/contexts/ApiClientContext';
import type { CertificationItem, CompanyItem } from '@/integrations/api/generated';
import { useSavedCompany } from '@/stores/savedCompaniesStore';

const MAX_RECORD_COUNT = 100;

/**
 * Loads what was collected for a saved company since the previous visit. A record can surface
 * with an old date, so the first page of the company's records need not hold it.
 */
export function useNewCompanyRecords(
  companyId: string,
  loadedCompany: CompanyItem | undefined,
): CertificationItem[] {
  const apiClient = useApiClient();
  const [previousVisit] = useState(useSavedCompany(companyId));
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
