import { screen, within } from '@testing-library/react-native';
import range from 'lodash/range';

import { buildRankedCompany, buildStats } from '@/test/builders/stats';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { renderApp } from '@/test/renderApp';

it('shows exactly 20 of 25 companies, in descending count order', async () => {
  const topCompanies = range(1, 26).map((rank) =>
    buildRankedCompany({ rank, id: `company-${rank}`, count: 200 - rank }),
  );
  const apiClient = createFakeApiClient({ getStats: () => buildStats({ topCompanies }) });

  await renderApp({ apiClient, initialUrl: '/statistics' });

  const rows = await screen.findAllByTestId('ranking-row');
  const counts = rows.map((row) => Number(within(row).getByText(/^\d{3}$/).props.children));
  expect(counts).toEqual(range(199, 179));
});
