import { screen } from '@testing-library/react-native';

import { buildHome } from '@/test/builders/home';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { renderApp } from '@/test/renderApp';

it('shows the cached counts and the offline banner when reopened without a connection', async () => {
  const home = buildHome({ todayCounts: { total: 5, rra: 3, kc: 2 } });
  const apiClient = createFakeApiClient({ getHome: () => home });
  await renderApp({ apiClient });
  await screen.findByText('New today');

  apiClient.setFailure('offline');
  await renderApp({ apiClient });

  expect(await screen.findByText('Offline, showing data from Jan 8 16:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('New today: 5 (RRA 3, KC 2)')).toBeOnTheScreen();
});
