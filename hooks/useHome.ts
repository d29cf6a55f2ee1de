import { onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useToday } from '@/contexts/LanguageContext';
import { type CachedHome, useCachedHomeStore } from '@/stores/cachedHomeStore';

type HomeState = {
  /** The server's latest reply or, until there is one, the reply cached on the device. */
  home: CachedHome | null;
  error: Error | null;
  /** When the latest request succeeded or failed, in epoch milliseconds. */
  checkedAt: number;
  isFetching: boolean;
  refetchHome: () => Promise<unknown>;
};

export function useHome(): HomeState {
  const apiClient = useApiClient();
  const today = useToday();
  const cachedHome = useCachedHomeStore((state) => state.cachedHome);
  const { data, dataUpdatedAt, error, errorUpdatedAt, isFetching, refetch } = useQuery({
    queryKey: ['home', today],
    queryFn: ({ signal }) => apiClient.getHome(signal),
    refetchOnWindowFocus: 'always',
  });

  // A request confirms each change of connection, because devices can report it wrongly.
  useEffect(() => onlineManager.subscribe(() => void refetch()), [refetch]);

  const fetchedHome = useMemo(
    () => data && { payload: data, fetchedAt: dataUpdatedAt },
    [data, dataUpdatedAt],
  );
  const home = fetchedHome ?? cachedHome;
  const checkedAt = Math.max(home?.fetchedAt ?? 0, errorUpdatedAt);

  return { home, error, checkedAt, isFetching, refetchHome: refetch };
}
