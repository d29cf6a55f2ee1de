import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { pressButton } from '@/test/actions';
import { setAppState } from '@/test/device';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { advanceTime, renderApp } from '@/test/renderApp';

async function returnFromBackground() {
  await setAppState('background');
  await advanceTime(61_000);
  await setAppState('active');
  await advanceTime(1000);
}

describe.each([
  ['Statistics', '/statistics', 'By category'],
  ['Company analysis', '/companies/company-1', 'Cumulative registrations'],
  ['Companies', '/companies', '한빛전자(주)'],
  ['Compare', '/compare?first=company-1&second=company-2', 'Monthly registrations'],
])('%s', (_screenName, initialUrl, contentText) => {
  it('shows a skeleton while loading', async () => {
    const apiClient = createFakeApiClient();
    apiClient.setDelay(2000);

    await renderApp({ apiClient, initialUrl });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'No connection'],
    ['server', 'Could not load data'],
    ['timeout', 'Could not load data'],
  ])('shows the %s failure as "%s"', async (failureKind, expectedTitle) => {
    const apiClient = createFakeApiClient();
    apiClient.setFailure(failureKind);

    await renderApp({ apiClient, initialUrl });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('loads on Retry', async () => {
    const apiClient = createFakeApiClient();
    apiClient.setFailure('offline');
    await renderApp({ apiClient, initialUrl });
    await screen.findByText('No connection');
    apiClient.setFailure(null);

    await pressButton('Retry');

    expect(await screen.findByText(contentText)).toBeOnTheScreen();
  });

  it('keeps its content during a refetch', async () => {
    const apiClient = createFakeApiClient();
    await renderApp({ apiClient, initialUrl });
    apiClient.setDelay(4000);

    await returnFromBackground();

    expect(screen.getByText(contentText)).toBeOnTheScreen();
  });

  it('keeps its content, below a banner, when a refetch fails', async () => {
    const apiClient = createFakeApiClient();
    await renderApp({ apiClient, initialUrl });
    apiClient.setFailure('offline');

    await returnFromBackground();

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByText(contentText)).toBeOnTheScreen();
  });
});

it.each(['/companies/unknown', '/compare?first=company-1&second=unknown'])(
  'shows "Not found" at %s',
  async (initialUrl) => {
    const apiClient = createFakeApiClient();
    apiClient.setFailure('notFound');

    await renderApp({ apiClient, initialUrl });

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  },
);

it.each(['/companies/company-1', '/compare?first=company-1&second=company-2'])(
  'keeps the back swipe of iOS off the charts at %s',
  async (initialUrl) => {
    await renderApp({ apiClient: createFakeApiClient(), initialUrl });

    const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
    expect(topScreen.props.fullScreenSwipeEnabled).toBe(false);
  },
);
