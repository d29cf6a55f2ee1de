import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCertification } from '@/test/builders/certification';
import { buildHome } from '@/test/builders/home';
import { setAppState } from '@/test/device';
import { advanceTime } from '@/test/renderApp';

import { renderHome } from './renderHome';

async function publishRecord(apiClient, modelName) {
  apiClient.getHome.mockResolvedValue(
    buildHome({ latestItems: [buildCertification({ modelName })] }),
  );
  act(() => apiClient.publishUpdate({ source: 'KC', insertedCount: 1 }));
  await advanceTime(1000);
}

it('adds up the announced records in one pill', async () => {
  const apiClient = await renderHome();

  act(() => apiClient.publishUpdate({ source: 'RRA', insertedCount: 3 }));
  act(() => apiClient.publishUpdate({ source: 'KC', insertedCount: 2 }));

  expect(screen.getByRole('button', { name: '5 new records' })).toBeOnTheScreen();
});

it('leaves the list unchanged until the pill is tapped', async () => {
  const apiClient = await renderHome({ latestItems: [buildCertification({ modelName: 'OLD-1' })] });

  await publishRecord(apiClient, 'NEW-1');

  expect(screen.getByTestId('record-row')).toHaveTextContent(/OLD-1/);
});

it('replaces the pill with the new records when it is tapped', async () => {
  const apiClient = await renderHome();
  await publishRecord(apiClient, 'NEW-1');

  fireEvent.press(screen.getByText('1 new record'));

  expect(await screen.findByText('NEW-1')).toBeOnTheScreen();
  expect(screen.queryByText('1 new record')).not.toBeOnTheScreen();
});

it('keeps the pill when the new records fail to load', async () => {
  const apiClient = await renderHome();
  act(() => apiClient.publishUpdate({ source: 'KC', insertedCount: 1 }));
  apiClient.setFailure('server');

  fireEvent.press(screen.getByText('1 new record'));
  await screen.findByText('Could not load data');

  expect(screen.getByText('1 new record')).toBeOnTheScreen();
});

it('disconnects in the background', async () => {
  const apiClient = await renderHome();

  await setAppState('background');

  expect(apiClient.countSubscribers()).toBe(0);
});

it('connects again in the foreground', async () => {
  const apiClient = await renderHome();
  await setAppState('background');

  await setAppState('active');

  expect(apiClient.countSubscribers()).toBe(1);
});
