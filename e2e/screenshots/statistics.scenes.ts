import { disconnectApi, editApiReply, failApi, stallApi } from '@/e2e/support/api';
import { dragAcrossChart, scaleCounts } from '@/e2e/support/charts';
import { LONG_COMPANY_NAME } from '@/test/builders/company';

import { defineScene } from './defineScene';

async function openStatistics({ page, messages }, period = 'all') {
  await page.goto('/statistics');
  await page.getByRole('button', { name: messages.statistics.periods[period] }).click();
  await page.getByLabel(messages.common.loading).waitFor({ state: 'detached' });
}

defineScene('statistics', (context) => openStatistics(context), { isScrollable: true });

defineScene('statistics-3-months', (context) => openStatistics(context, '3m'), {
  isScrollable: true,
});

defineScene('statistics-day-selected', async (context) => {
  await openStatistics(context, '1m');
  await dragAcrossChart(context.page, 'registrations-chart', 0.7);
});

defineScene('statistics-one-source', async ({ page, messages }) => {
  await openStatistics({ page, messages });
  await page.getByRole('tab', { name: 'KC' }).click();
  await page.getByLabel(messages.common.loading).waitFor({ state: 'detached' });
});

defineScene('statistics-slice-selected', async (context) => {
  await openStatistics(context);
  await dragAcrossChart(context.page, 'categories-chart', 0.95);
});

defineScene('statistics-other-expanded', async ({ page, messages }) => {
  await openStatistics({ page, messages });
  await page
    .getByTestId('countries-card')
    .getByRole('button', { name: messages.common.categories.other })
    .click();
  await page.getByTestId('countries-card').evaluate((card) => card.scrollIntoView());
});

defineScene(
  'statistics-large-values',
  async (context) => {
    await editApiReply(context.page, '/stats', (reply) => {
      reply.topCompanies[0].name = LONG_COMPANY_NAME;
      return scaleCounts(reply, Math.ceil(2_000_000 / reply.total));
    });
    await openStatistics(context);
  },
  { isScrollable: true },
);

defineScene('statistics-loading', async ({ page, messages }) => {
  await stallApi(page, '/stats');
  await page.goto('/statistics');
  await page.getByLabel(messages.common.loading).waitFor();
});

defineScene('statistics-empty-period', async (context) => {
  await editApiReply(context.page, '/stats', (reply) => scaleCounts(reply, 0));
  await openStatistics(context, '1m');
});

defineScene('statistics-no-records', async (context) => {
  await editApiReply(context.page, '/stats', (reply) => scaleCounts(reply, 0));
  await openStatistics(context);
});

defineScene('statistics-offline', async (context) => {
  await disconnectApi(context.page);
  await openStatistics(context);
});

defineScene('statistics-error', async (context) => {
  await failApi(context.page, '/stats');
  await openStatistics(context);
});

defineScene('statistics-refresh-failed', async ({ page, messages }) => {
  await page.clock.install();
  await openStatistics({ page, messages });
  await page.getByRole('tab', { name: messages.common.tabs.saved }).click();
  await disconnectApi(page);
  await page.clock.fastForward('02:00');
  await page.getByRole('tab', { name: messages.common.tabs.statistics }).click();
  await page.getByText(messages.common.showingEarlierData).waitFor();
});
