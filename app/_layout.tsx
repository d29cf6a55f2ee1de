import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { RouteErrorScreen } from '@/components/errors/RouteErrorScreen';
import { AppRoot } from '@/components/root/AppRoot';
import { getApiBaseUrl } from '@/integrations/api/apiBaseUrl';
import { createAxiosApiClient } from '@/integrations/api/axiosApiClient';
import { createQueryClient } from '@/integrations/queryClient';

export { RootErrorScreen as ErrorBoundary } from '@/components/errors/RootErrorScreen';

export const unstable_settings = {
  // A screen opened by a link gets the tabs beneath it, so that Back stays in the app.
  anchor: '(tabs)',
  screenErrorBoundary: RouteErrorScreen,
};

const apiClient = createAxiosApiClient(getApiBaseUrl());
const queryClient = createQueryClient();

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return <AppRoot apiClient={apiClient} queryClient={queryClient} />;
}
