import { useEffect, useState } from 'react';

import { useApiClient } from '@/contexts/ApiClientContext';

import { useIsInForeground, useIsOnline } from './useDeviceState';

/** Counts the records that the server has announced since Home was fetched at `fetchedAt`. */
export function useNewRecordCount(fetchedAt: number): number {
  const apiClient = useApiClient();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const [count, setCount] = useState(0);
  const [countedSince, setCountedSince] = useState(fetchedAt);

  if (countedSince !== fetchedAt) {
    setCountedSince(fetchedAt);
    setCount(0);
  }

  useEffect(() => {
    if (!isInForeground || !isOnline) return;
    return apiClient.subscribeToUpdates(({ insertedCount }) =>
      setCount((previousCount) => previousCount + insertedCount),
    );
  }, [apiClient, isInForeground, isOnline]);

  return count;
}
