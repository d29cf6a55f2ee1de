import { createSavedCompany } from '@/domain/saved/savedCompany';
import { getText } from '@/e2e/flows/actions';
import { disconnectApi, editApiReply, fetchFromApi, stallApi } from '@/e2e/support/api';
import { dragAcrossChart, scaleCounts } from '@/e2e/support/charts';
import { seedStore } from '@/e2e/support/storage';
import { LONG_COMPANY_NAME } from '@/test/builders/company';

import { defineScene } from './defineScene';

async function openComparison(page, expectedText) {
  const [first, second] = (await fetchFromApi('/companies')).items;
  await page.goto(`/compare?first=${first.id}&second=${second.id}`);
  await getText(page, expectedText).waitFor();
}

defineScene('compare', ({ page, messages }) => openComparison(page, messages.company.monthly), {
  isScrollable: true,
});

defineScene('compare-picker', async ({ page }) => {
  const [first, ...otherCompanies] = (await fetchFromApi('/companies')).items;
  await seedStore(page, 'saved-companies', {
    companies: otherCompanies.slice(-2).map((company) => createSavedCompany(company, new Date())),
  });
  await page.goto(`/compare?first=${first.id}`);
  await getText(page, otherCompanies[0].name).waitFor();
});

defineScene('compare-month-selected', async ({ page, messages }) => {
  await openComparison(page, messages.company.monthly);
  await dragAcrossChart(page, 'monthly-comparison-chart', 0.65);
});

defineScene(
  'compare-large-values',
  async ({ page, messages }) => {
    await editApiReply(page, '/companies/', (reply) => {
      reply.company.name = LONG_COMPANY_NAME;
      return scaleCounts(reply, Math.ceil(4_000_000 / reply.company.totalCount));
    });
    await openComparison(page, messages.company.monthly);
  },
  { isScrollable: true },
);

defineScene('compare-loading', async ({ page, messages }) => {
  await stallApi(page, '/companies/');
  await openComparison(page, messages.compare.change);
});

defineScene('compare-offline', async ({ page, messages }) => {
  await disconnectApi(page);
  await openComparison(page, messages.common.errors.offline.title);
});
