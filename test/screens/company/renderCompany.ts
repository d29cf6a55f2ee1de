import { buildCompanyAnalysis } from '@/test/builders/company';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { advanceTime, renderApp } from '@/test/renderApp';

/** Opens `company-1` on a reply with `analysisFields`, lets it load, and returns the fake client. */
export async function renderCompany(analysisFields = {}, handlers = {}) {
  const apiClient = createFakeApiClient({
    getCompany: () => buildCompanyAnalysis(analysisFields),
    ...handlers,
  });
  await renderApp({ apiClient, initialUrl: '/companies/company-1' });
  await advanceTime(1000);
  return apiClient;
}
