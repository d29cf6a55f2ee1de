import { screen, within } from '@testing-library/react-native';

import { buildHome } from '@/test/builders/home';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { renderApp } from '@/test/renderApp';

it('shows 5 records for today, split by source, and 15 for this week', async () => {
  const home = buildHome({
    todayCounts: { total: 5, rra: 3, kc: 2 },
    weekCounts: { total: 15, rra: 9, kc: 6 },
  });

  await renderApp({ apiClient: createFakeApiClient({ getHome: () => home }) });

  const todayCard = within(await screen.findByRole('button', { name: 'New today' }));
  const weekCard = within(screen.getByRole('button', { name: 'New this week' }));
  expect(todayCard.getByText('5')).toBeOnTheScreen();
  expect(todayCard.getByText('RRA 3')).toBeOnTheScreen();
  expect(todayCard.getByText('KC 2')).toBeOnTheScreen();
  expect(weekCard.getByText('15')).toBeOnTheScreen();
});
