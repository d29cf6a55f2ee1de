import { buildStats } from '@/test/builders/stats';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { advanceTime, renderApp } from '@/test/renderApp';

/** Opens Statistics on replies with `statisticsFields`, lets it load, and returns the fake client. */
export async function renderStatistics(statisticsFields = {}, options = {}) {
  const apiClient = createFakeApiClient({ getStats: () => buildStats(statisticsFields) });
  await renderApp({ apiClient, initialUrl: '/statistics', ...options });
  await advanceTime(1000);
  return apiClient;
}
