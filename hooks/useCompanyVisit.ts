import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { CertificationItem, CompanyItem } from '@/integrations/api/generated';
import { markCompanySeen, useSavedCompany } from '@/stores/savedCompaniesStore';

/**
 * Records a visit to a saved company once `loadedCompany` is defined.
 * Returns a predicate for the records that were collected since the previous visit.
 */
export function useCompanyVisit(
  companyId: string,
  loadedCompany: CompanyItem | undefined,
): (record: CertificationItem) => boolean {
  const isFocused = useIsFocused();
  const [previousVisitAt] = useState(useSavedCompany(companyId)?.lastSeenAt);

  useEffect(() => {
    if (loadedCompany && isFocused) markCompanySeen(loadedCompany);
  }, [loadedCompany, isFocused]);

  return (record) =>
    previousVisitAt !== undefined && Date.parse(record.collectedAt) > Date.parse(previousVisitAt);
}
