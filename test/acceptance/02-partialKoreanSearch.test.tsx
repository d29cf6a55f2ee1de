import { screen } from '@testing-library/react-native';

import { buildCertification } from '@/test/builders/certification';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { createSearchHandler } from '@/test/fakeSearch';
import { renderApp } from '@/test/renderApp';
import { searchFor } from '@/test/searchActions';

it('finds "무선 충전기 패드" by "충전"', async () => {
  const searchCertifications = createSearchHandler([
    buildCertification({ id: 'charger', source: 'KC', productName: '무선 충전기 패드' }),
    buildCertification({ id: 'kettle', source: 'KC', productName: '전기주전자' }),
  ]);
  await renderApp({
    apiClient: createFakeApiClient({ searchCertifications }),
    initialUrl: '/search',
  });

  await searchFor('충전');

  expect(screen.getByTestId('record-row')).toHaveTextContent(/무선 충전기 패드/);
});
