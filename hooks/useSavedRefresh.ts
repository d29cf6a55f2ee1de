import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import type { ApiClient } from '@/integrations/api/apiClient';
import { refreshSavedCompanies, useSavedCompaniesStore } from '@/stores/savedCompaniesStore';
import { refreshSavedRecords, useSavedRecordsStore } from '@/stores/savedRecordsStore';

import { useRefetchOnFocus } from './useRefetchOnFocus';

// The ids are not part of the key, so that saving or deleting an item sends no request.
const QUERY_KEY = ['news', 'saved-items'];

async function lookUpSavedRecords(apiClient: ApiClient, signal: AbortSignal): Promise<void> {
  const ids = useSavedRecordsStore.getState().records.map((saved) => saved.certId);
  if (ids.length > 0) refreshSavedRecords(ids, await apiClient.getCertificationsByIds(ids, signal));
}

async function lookUpSavedCompanies(apiClient: ApiClient, signal: AbortSignal): Promise<void> {
  const ids = useSavedCompaniesStore.getState().companies.map((saved) => saved.companyId);
  if (ids.length > 0) refreshSavedCompanies(await apiClient.getCompaniesByIds(ids, signal));
}

/**
 * Keeps the saved stores current in the background; a failure leaves them unchanged.
 * Returns a function that refreshes them immediately.
 */
export function useSavedRefresh(): () => Promise<unknown> {
  const apiClient = useApiClient();
  const { refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) =>
      Promise.all([lookUpSavedRecords(apiClient, signal), lookUpSavedCompanies(apiClient, signal)]),
  });
  useRefetchOnFocus(QUERY_KEY);
  return refetch;
}
