import { fireEvent, screen } from '@testing-library/react-native';

import { buildCertificationDetail } from '@/test/builders/certification';
import { buildSearchPage } from '@/test/builders/search';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { renderApp } from '@/test/renderApp';

it('shows the fields of a tapped result with the notice footer', async () => {
  const record = buildCertificationDetail({
    modelName: 'MG-PAD15',
    manufacturer: 'Hanbit Electronics Vietnam',
    countryOfOrigin: 'VN',
    certDate: '2026-12-29',
  });
  const apiClient = createFakeApiClient({
    searchCertifications: () => buildSearchPage({ items: [record] }),
    getCertification: () => record,
  });
  await renderApp({ apiClient, initialUrl: '/search' });
  fireEvent.changeText(screen.getByRole('searchbox'), '충전');

  fireEvent.press(await screen.findByText('MG-PAD15'));

  expect(await screen.findByRole('header', { name: 'MG-PAD15' })).toBeOnTheScreen();
  expect(screen.getByText('Hanbit Electronics Vietnam')).toBeOnTheScreen();
  expect(screen.getByText('Vietnam')).toBeOnTheScreen();
  expect(screen.getByText('Dec 29, 2026')).toBeOnTheScreen();
  expect(screen.getByText(/not an official certification body.*Verify/)).toBeOnTheScreen();
});
