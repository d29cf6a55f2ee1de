import { screen, within } from '@testing-library/react-native';

import { buildCompanyAnalysis, buildMonthlyCounts } from '@/test/builders/company';
import { dragChart, tapChart } from '@/test/charts';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { renderApp } from '@/test/renderApp';

/** Opens a company with 2 records in March and 3 in April, the second and third of 12 months. */
async function openCompany() {
  const monthly = buildMonthlyCounts({ '2026-03': { rra: 2 }, '2026-04': { rra: 1, kc: 2 } });
  const cumulative = monthly
    .slice(1)
    .map(({ month }) => ({ month, count: month === '2026-03' ? 2 : 5 }));
  const getCompany = () => buildCompanyAnalysis({ monthly, cumulative });
  await renderApp({
    apiClient: createFakeApiClient({ getCompany }),
    initialUrl: '/companies/company-1',
  });
  await screen.findByText('Monthly registrations');
}

it.each([
  ['Mar 2026', '2 records', 1.5 / 12],
  ['Apr 2026', '3 records', 2.5 / 12],
])('shows the bar of %s as %s', async (month, expectedText, position) => {
  await openCompany();

  await tapChart('registrations-chart', position);

  const card = within(screen.getByTestId('registrations-card'));
  expect(card.getByText(month)).toBeOnTheScreen();
  expect(card.getByText(expectedText)).toBeOnTheScreen();
});

it('ends the cumulative line at 5', async () => {
  await openCompany();

  await dragChart('cumulative-chart', 1);

  expect(within(screen.getByTestId('cumulative-card')).getByText('5 records')).toBeOnTheScreen();
});
