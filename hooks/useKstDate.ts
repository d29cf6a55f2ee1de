import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getKstDate } from '@/domain/dates';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the current KST date, and re-renders the caller when it changes. */
export function useKstDate(): string {
  return useSyncExternalStore(subscribeToClock, () => getKstDate(Date.now()));
}
