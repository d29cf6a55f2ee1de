import { fireEvent, screen } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';

import { cacheHome } from '@/stores/cachedHomeStore';
import { buildHome, buildSources } from '@/test/builders/home';
import { setAppState, setNetworkConnected } from '@/test/device';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { advanceTime, renderApp } from '@/test/renderApp';

import { pullToRefresh, renderHome } from './renderHome';

async function renderFailingHome(failureKind) {
  const apiClient = createFakeApiClient();
  apiClient.setFailure(failureKind);
  await renderApp({ apiClient });
  await advanceTime(0);
  return apiClient;
}

async function renderLoadingHome() {
  const apiClient = createFakeApiClient();
  apiClient.setDelay(3000);
  await renderApp({ apiClient });
}

describe('without a cache', () => {
  it('shows a skeleton while it loads', async () => {
    await renderLoadingHome();

    expect(screen.getAllByLabelText('Loading')[0]).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'No connection'],
    ['server', 'Could not load data'],
    ['timeout', 'Could not load data'],
  ])('shows the %s error as "%s"', async (failureKind, title) => {
    await renderFailingHome(failureKind);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('loads after Retry', async () => {
    const apiClient = await renderFailingHome('server');
    apiClient.setFailure(null);

    fireEvent.press(screen.getByText('Retry'));

    expect(await screen.findByText('New today')).toBeOnTheScreen();
  });

  it('explains a server that has no records', async () => {
    await renderHome({ recordCounts: { total: 0, rra: 0, kc: 0 }, latestItems: [] });

    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });
});

describe('with a cache from three days ago', () => {
  beforeEach(() => {
    const payload = buildHome({
      date: '2027-01-05',
      todayCounts: { total: 77, rra: 70, kc: 7 },
      sources: buildSources({ lastSyncedAt: '2027-01-05T05:10:00+09:00' }),
    });
    cacheHome({ payload, fetchedAt: Date.parse('2027-01-05T16:10:00+09:00') });
  });

  it('shows the cached counts before any reply', async () => {
    await renderLoadingHome();

    expect(screen.getByText('77')).toBeOnTheScreen();
  });

  it('shows no delay banner before any reply', async () => {
    await renderLoadingHome();

    expect(screen.queryByText('Data may be delayed')).not.toBeOnTheScreen();
  });

  it('shows the cached date in place of "today"', async () => {
    await renderFailingHome('offline');

    expect(screen.getByText('New on Jan 5')).toBeOnTheScreen();
  });

  it('opens Search on the cached date', async () => {
    const apiClient = await renderFailingHome('offline');

    fireEvent.press(screen.getByText('New on Jan 5'));
    await advanceTime(0);

    const [query] = apiClient.searchCertifications.mock.lastCall;
    expect(query).toMatchObject({ dateFrom: '2027-01-05', dateTo: '2027-01-05' });
  });

  it('reports a server error above the cached data', async () => {
    await renderFailingHome('server');

    expect(screen.getByText('Could not load data')).toBeOnTheScreen();
    expect(screen.getByText('Showing data from Jan 5 16:10.')).toBeOnTheScreen();
  });

  it('replaces the cache when the connection returns', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ isConnected: false });
    const apiClient = await renderFailingHome('offline');
    apiClient.setFailure(null);

    await setNetworkConnected(true);

    expect(await screen.findByText('New today')).toBeOnTheScreen();
    expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen();
  });
});

describe('once loaded', () => {
  const laterHome = buildHome({ todayCounts: { total: 999, rra: 500, kc: 499 } });

  it('refreshes when pulled', async () => {
    const apiClient = await renderHome();
    apiClient.getHome.mockResolvedValue(laterHome);

    await pullToRefresh();

    expect(await screen.findByText('999')).toBeOnTheScreen();
  });

  it('keeps its content while it refreshes', async () => {
    const apiClient = await renderHome();
    apiClient.setDelay(3000);

    await pullToRefresh();
    await advanceTime(1000);

    expect(screen.getByText('New today')).toBeOnTheScreen();
  });

  it('refreshes on return to the foreground', async () => {
    const apiClient = await renderHome();
    await setAppState('background');
    apiClient.getHome.mockResolvedValue(laterHome);

    await setAppState('active');

    expect(await screen.findByText('999')).toBeOnTheScreen();
  });

  it('refreshes when the KST date changes', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:59:00+09:00'));
    const apiClient = await renderHome();
    apiClient.getHome.mockResolvedValue(laterHome);

    await advanceTime(120_000);

    expect(await screen.findByText('999')).toBeOnTheScreen();
  });

  it('shows the offline banner as soon as the connection drops', async () => {
    const apiClient = await renderHome();
    apiClient.setFailure('offline');

    await setNetworkConnected(false);

    expect(await screen.findByText('Offline, showing data from Jan 8 16:30')).toBeOnTheScreen();
  });
});
