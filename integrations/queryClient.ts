import {
  type DefaultOptions,
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

const STALE_TIME_MS = 60_000;

export function createQueryClient(overrides?: DefaultOptions['queries']): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Retrying or pausing a request would delay the timeout and offline states.
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        ...overrides,
      },
    },
  });
}

function setNetworkState({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** Tells React Query when the app is in the foreground and when the device has a connection. */
export function subscribeToDeviceState(): () => void {
  // The listener reports changes, so an app that starts offline has to ask.
  void getNetworkStateAsync().then(setNetworkState);
  const subscriptions = [
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
    addNetworkStateListener(setNetworkState),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
