import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ApiClientProvider } from '@/contexts/ApiClientContext';
import { LanguageProvider } from '@/contexts/LanguageContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useIsAppReady } from '@/hooks/useIsAppReady';
import type { ApiClient } from '@/integrations/api/apiClient';
import { subscribeToDeviceState } from '@/integrations/queryClient';

import { RootStack } from './RootStack';

type Props = {
  apiClient: ApiClient;
  queryClient: QueryClient;
};

export function AppRoot({ apiClient, queryClient }: Props): ReactElement | null {
  const isReady = useIsAppReady();
  useEffect(() => subscribeToDeviceState(), []);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ApiClientProvider value={apiClient}>
          <ThemeProvider>
            <LanguageProvider>
              <RootStack />
            </LanguageProvider>
          </ThemeProvider>
        </ApiClientProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
