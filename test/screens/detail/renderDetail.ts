import { screen } from '@testing-library/react-native';

import { buildCertificationDetail } from '@/test/builders/certification';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { renderApp } from '@/test/renderApp';

/** Opens Detail on a record built from `overrides`, and waits until it has loaded. */
export async function renderDetail(overrides = {}, otherRecords = []) {
  const record = buildCertificationDetail(overrides);
  const apiClient = createFakeApiClient({
    getCertification: (id) => [record, ...otherRecords].find((item) => item.id === id),
  });
  await renderApp({ apiClient, initialUrl: `/certifications/${record.id}` });
  await screen.findByText('Registration');
}
