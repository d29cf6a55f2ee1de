import { fireEvent, screen } from '@testing-library/react-native';

import { buildCertification, buildCertificationDetail } from '@/test/builders/certification';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { renderApp } from '@/test/renderApp';
import { seedSavedRecord } from '@/test/savedItems';

const initialUrl = '/certifications/charger';

async function renderFailingDetail(errorKind) {
  const apiClient = createFakeApiClient();
  apiClient.setFailure(errorKind);
  await renderApp({ apiClient, initialUrl });
  return apiClient;
}

it('shows a skeleton while the record loads', async () => {
  const apiClient = createFakeApiClient();
  apiClient.setDelay(1000);

  await renderApp({ apiClient, initialUrl });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it.each([
  ['offline', 'No connection'],
  ['timeout', 'Could not load data'],
  ['server', 'Could not load data'],
  ['notFound', 'Not found'],
])('shows the %s error as "%s"', async (errorKind, expectedTitle) => {
  await renderFailingDetail(errorKind);

  expect(await screen.findByRole('header', { name: expectedTitle })).toBeOnTheScreen();
});

it('loads the record on Retry', async () => {
  const apiClient = await renderFailingDetail('server');
  apiClient.setFailure(null);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Registration')).toBeOnTheScreen();
});

describe('a saved record', () => {
  it('shows its snapshot and note offline', async () => {
    seedSavedRecord({ id: 'charger', manufacturer: 'Saegil Power', note: 'check price' });

    await renderFailingDetail('offline');

    expect(await screen.findByText('Offline, showing the last loaded copy')).toBeOnTheScreen();
    expect(screen.getByText('Saegil Power')).toBeOnTheScreen();
    expect(screen.getByText('check price')).toBeOnTheScreen();
  });

  it('says that its snapshot could not be refreshed after a server error', async () => {
    seedSavedRecord({ id: 'charger' });

    await renderFailingDetail('server');

    expect(await screen.findByText(/^Could not refresh/)).toBeOnTheScreen();
  });

  it('stays on screen when it is unsaved offline', async () => {
    seedSavedRecord({ id: 'charger', modelName: 'QC-20U' });
    await renderFailingDetail('offline');

    fireEvent.press(await screen.findByRole('button', { name: 'Unsave record' }));

    expect(screen.getByRole('header', { name: 'QC-20U' })).toBeOnTheScreen();
  });

  it('shows offline what its last visit loaded', async () => {
    seedSavedRecord({ id: 'charger', manufacturer: 'Old Factory' });
    const record = buildCertificationDetail({ id: 'charger', manufacturer: 'New Factory' });
    await renderApp({
      apiClient: createFakeApiClient({ getCertification: () => record }),
      initialUrl,
    });

    await renderFailingDetail('offline');

    expect(await screen.findByText('New Factory')).toBeOnTheScreen();
  });

  it('shows offline a recall that only the background refresh found', async () => {
    seedSavedRecord({ id: 'charger', isRecalled: false });
    const getCertificationsByIds = () => [buildCertification({ id: 'charger', isRecalled: true })];
    await renderApp({ apiClient: createFakeApiClient({ getCertificationsByIds }) });

    await renderFailingDetail('offline');

    expect(await screen.findByText('This product was recalled')).toBeOnTheScreen();
  });

  it('says that it is no longer listed', async () => {
    seedSavedRecord({ id: 'charger' });
    await renderApp({ apiClient: createFakeApiClient({ getCertificationsByIds: () => [] }) });

    await renderFailingDetail('notFound');

    expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  });
});
