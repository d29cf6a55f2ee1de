import { screen } from '@testing-library/react-native';

import { pressButton, pressElement } from '@/test/actions';
import { advanceTime } from '@/test/renderApp';

import { renderStatistics } from './renderStatistics';

it('says so when the server has no records', async () => {
  await renderStatistics({ total: 0 });

  expect(screen.getByText('No statistics yet')).toBeOnTheScreen();
});

it('offers all time for a period without records', async () => {
  await renderStatistics({ total: 0 });
  await pressButton('1 month');

  await pressButton('Show all time');

  expect(screen.getByRole('button', { name: 'All time' })).toBeSelected();
});

it('refreshes stale figures on return to the tab', async () => {
  const apiClient = await renderStatistics();
  await pressElement(screen.getByRole('tab', { name: 'Saved' }));
  await advanceTime(61_000);

  await pressElement(screen.getByRole('tab', { name: 'Statistics' }));

  expect(apiClient.getStats).toHaveBeenCalledTimes(2);
});
