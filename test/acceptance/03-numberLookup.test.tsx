import { screen } from '@testing-library/react-native';

import { buildCertification } from '@/test/builders/certification';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { createSearchHandler } from '@/test/fakeSearch';
import { renderApp } from '@/test/renderApp';
import { searchFor } from '@/test/searchActions';

it('lists R-C-ABC-TEST1234 first for "rcabctest1234"', async () => {
  const searchCertifications = createSearchHandler([
    buildCertification({ id: 'cover', modelName: 'RCABCTEST1234 COVER' }),
    buildCertification({ id: 'phone', source: 'RRA', certNumber: 'R-C-ABC-TEST1234' }),
  ]);
  await renderApp({
    apiClient: createFakeApiClient({ searchCertifications }),
    initialUrl: '/search',
  });

  await searchFor('rcabctest1234');

  expect(screen.getAllByTestId('record-row')[0]).toHaveTextContent(/R-C-ABC-TEST1234/);
});
