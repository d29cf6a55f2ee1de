import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppRoot } from '@/components/root/AppRoot';
import { getApiBaseUrl } from '@/integrations/api/apiBaseUrl';
import { createAxiosApiClient } from '@/integrations/api/axiosApiClient';
import { createQueryClient } from '@/integrations/queryClient';

export { RenderErrorScreen as ErrorBoundary } from '@/components/errors/RenderErrorScreen';

// A screen opened by a link gets the tabs beneath it, so that Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };

const apiClient = createAxiosApiClient(getApiBaseUrl());
const queryClient = createQueryClient();

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return <AppRoot apiClient={apiClient} queryClient={queryClient} />;
}
