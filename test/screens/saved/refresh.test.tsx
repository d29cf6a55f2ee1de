import { fireEvent, screen } from '@testing-library/react-native';

import { buildCertification, buildCertificationDetail } from '@/test/builders/certification';
import { setAppState } from '@/test/device';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { advanceTime, renderApp } from '@/test/renderApp';
import { seedSavedRecord } from '@/test/savedItems';

const CANCELLED = { id: 'charger', status: 'cancelled', statusReason: 'revoked' };
const STALE_AFTER_MS = 61_000;

async function renderSaved(serverRecords) {
  const apiClient = createFakeApiClient({
    getCertificationsByIds: () => serverRecords.map((record) => buildCertification(record)),
    getCertification: () => buildCertificationDetail(serverRecords[0]),
  });
  await renderApp({ apiClient, initialUrl: '/saved' });
  return apiClient;
}

it('looks up all saved records in one call that carries only their ids', async () => {
  seedSavedRecord({ id: 'charger', note: 'check price' });
  seedSavedRecord({ id: 'phone' });

  const apiClient = await renderSaved([]);

  expect(apiClient.getCertificationsByIds.mock.calls).toEqual([
    [['phone', 'charger'], expect.any(AbortSignal)],
  ]);
});

it('sends no lookup when nothing is saved', async () => {
  const apiClient = await renderSaved([]);

  expect(apiClient.getCertificationsByIds).not.toHaveBeenCalled();
  expect(apiClient.getCompaniesByIds).not.toHaveBeenCalled();
});

it('refreshes when the app returns to the foreground', async () => {
  seedSavedRecord({ id: 'charger' });
  const apiClient = await renderSaved([{ id: 'charger' }]);
  apiClient.getCertificationsByIds.mockResolvedValue([buildCertification(CANCELLED)]);
  await setAppState('background');
  await advanceTime(STALE_AFTER_MS);

  await setAppState('active');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('refreshes when its tab is opened again', async () => {
  seedSavedRecord({ id: 'charger' });
  const apiClient = await renderSaved([{ id: 'charger' }]);
  apiClient.getCertificationsByIds.mockResolvedValue([buildCertification(CANCELLED)]);
  fireEvent.press(screen.getByRole('tab', { name: 'Search' }));
  await advanceTime(STALE_AFTER_MS);

  fireEvent.press(screen.getByRole('tab', { name: 'Saved' }));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

describe('"No longer listed"', () => {
  it('labels the snapshot of a record that a successful reply lacks', async () => {
    seedSavedRecord({ modelName: 'AX-3000M' });

    await renderSaved([]);

    expect(screen.getByTestId('record-row')).toHaveTextContent(/AX-3000M.*No longer listed/);
  });

  it.each(['offline', 'timeout', 'server'])('is not caused by the %s error', async (errorKind) => {
    seedSavedRecord();
    const apiClient = createFakeApiClient();
    apiClient.setFailure(errorKind);

    await renderApp({ apiClient, initialUrl: '/saved' });

    expect(screen.getByTestId('record-row')).not.toHaveTextContent(/No longer listed/);
  });

  it('is removed when the record returns', async () => {
    seedSavedRecord({ id: 'charger' });
    await renderSaved([]);

    await renderSaved([{ id: 'charger' }]);

    expect(screen.getByTestId('record-row')).not.toHaveTextContent(/No longer listed/);
  });
});

describe('change flags', () => {
  it('flags a status change in the row and on the tab', async () => {
    seedSavedRecord({ id: 'charger', status: 'active' });

    await renderSaved([CANCELLED]);

    expect(screen.getByText('Status changed since you saved it')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Saved, Has updates' })).toBeOnTheScreen();
  });

  it('flags a recall', async () => {
    seedSavedRecord({ id: 'charger', isRecalled: false });

    await renderSaved([{ id: 'charger', isRecalled: true }]);

    expect(screen.getByText('Recalled since you saved it')).toBeOnTheScreen();
  });

  it('lists a flagged record above newer ones', async () => {
    seedSavedRecord({ id: 'charger', status: 'active' });
    seedSavedRecord({ id: 'phone' });

    await renderSaved([CANCELLED, { id: 'phone' }]);

    expect(screen.getAllByTestId('record-row')[0]).toHaveTextContent(/Cancelled/);
  });

  it('keeps the flag after a restart', async () => {
    seedSavedRecord({ id: 'charger', status: 'active' });
    await renderSaved([CANCELLED]);

    await renderSaved([CANCELLED]);

    expect(screen.getByText('Status changed since you saved it')).toBeOnTheScreen();
  });

  it('clears the flag once Detail was opened', async () => {
    seedSavedRecord({ id: 'charger', status: 'active' });
    await renderSaved([CANCELLED]);
    fireEvent.press(screen.getByTestId('record-row'));
    fireEvent.press(await screen.findByRole('button', { name: 'View details' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

    expect(await screen.findByTestId('record-row')).not.toHaveTextContent(/since you saved it/);
    expect(screen.queryByLabelText('Saved, Has updates')).not.toBeOnTheScreen();
  });
});
