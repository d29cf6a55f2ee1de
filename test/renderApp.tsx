import { focusManager, onlineManager } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { act, renderRouter } from 'expo-router/testing-library';

import * as rootLayout from '@/app/_layout';
import { AppRoot } from '@/components/root/AppRoot';
import { createQueryClient } from '@/integrations/queryClient';
import { clearLocalData } from '@/stores/localData';

import { NOW } from './clock';
import { createFakeApiClient } from './fakeApiClient';

let runningApp = null;

beforeEach(async () => {
  runningApp = null;
  jest.useFakeTimers({ now: new Date(NOW) });
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  await clearLocalData();
});

/**
 * Starts the app on its real routes, with `language` as the device's language.
 * A second call in one test restarts the app: only the device's storage is kept.
 */
export async function renderApp({
  apiClient = createFakeApiClient(),
  initialUrl = '/',
  language = 'en',
} = {}) {
  runningApp?.unmount();
  jest.mocked(useLocales).mockReturnValue([{ languageCode: language }]);
  // A finite gcTime leaves a timer behind that keeps Jest from exiting.
  const queryClient = createQueryClient({ gcTime: Infinity });
  const TestLayout = () => <AppRoot apiClient={apiClient} queryClient={queryClient} />;

  runningApp = renderRouter(
    { appDir: 'app', overrides: { _layout: { ...rootLayout, default: TestLayout } } },
    { initialUrl },
  );
  await advanceTime(0);
  return runningApp;
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
