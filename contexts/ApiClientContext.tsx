import { createContext, useContext } from 'react';

import type { ApiClient } from '@/integrations/api/apiClient';

const ApiClientContext = createContext<ApiClient | null>(null);

export const ApiClientProvider = ApiClientContext.Provider;

export function useApiClient(): ApiClient {
  const apiClient = useContext(ApiClientContext);
  if (apiClient === null) {
    throw new Error('useApiClient must be called inside ApiClientProvider');
  }
  return apiClient;
}
