import { createSavedCompany } from '@/domain/saved/savedCompany';
import { getText } from '@/e2e/flows/actions';
import { disconnectApi, editApiReply, failApi, fetchFromApi, stallApi } from '@/e2e/support/api';
import { dragAcrossChart, scaleCounts } from '@/e2e/support/charts';
import { seedStore } from '@/e2e/support/storage';
import {
  buildCompanies,
  buildCompany,
  buildCompanyAnalysis,
  buildMonthlyCounts,
  LONG_COMPANY_NAME,
} from '@/test/builders/company';
import { buildSlice } from '@/test/builders/stats';

import { defineScene } from './defineScene';

const LAST_WEEK = new Date(Date.now() - 7 * 24 * 3_600_000);

async function fetchLargestCompany() {
  return (await fetchFromApi('/companies')).items[0];
}

async function openLargestCompany(page, expectedText) {
  await page.goto(`/companies/${(await fetchLargestCompany()).id}`);
  await getText(page, expectedText).waitFor();
}

async function searchCompanies(page, text) {
  await page.goto('/companies');
  await page.getByTestId('company-row').first().waitFor();
  await page.getByRole('searchbox').fill(text);
}

defineScene(
  'company',
  ({ page, messages }) => openLargestCompany(page, messages.company.cumulative),
  { isScrollable: true },
);

defineScene('company-month-selected', async ({ page, messages }) => {
  await openLargestCompany(page, messages.company.cumulative);
  await dragAcrossChart(page, 'cumulative-chart', 0.6);
  await dragAcrossChart(page, 'registrations-chart', 0.8);
});

defineScene('company-records', async ({ page, messages }) => {
  await openLargestCompany(page, messages.company.cumulative);
  await page
    .getByText(messages.company.topManufacturers)
    .evaluate((title) => title.scrollIntoView());
});

defineScene('company-new-records', async ({ page, messages }) => {
  const company = await fetchLargestCompany();
  await seedStore(page, 'saved-companies', {
    companies: [createSavedCompany({ ...company, totalCount: 0 }, LAST_WEEK)],
  });
  await openLargestCompany(page, messages.company.newRecords);
});

defineScene('company-save-limit', async ({ page, messages }) => {
  await seedStore(page, 'saved-companies', {
    companies: buildCompanies(100).map((company) => createSavedCompany(company, LAST_WEEK)),
  });
  await openLargestCompany(page, messages.company.cumulative);
  await page.getByLabel(messages.saved.companies.save).click();
});

defineScene(
  'company-one-record',
  async ({ page, messages }) => {
    const analysis = buildCompanyAnalysis({
      company: buildCompany({
        totalCount: 1,
        rraCount: 0,
        kcCount: 1,
        firstCertDate: '2027-01-08',
      }),
      cumulative: [{ month: '2027-01', count: 1 }],
      monthly: buildMonthlyCounts({ '2027-01': { kc: 1 } }),
      categories: [buildSlice({ key: 'power', count: 1 })],
      countries: [buildSlice({ key: 'CN', count: 1 })],
    });
    await editApiReply(page, '/companies/', () => analysis);
    await openLargestCompany(page, messages.company.cumulative);
  },
  { isScrollable: true },
);

defineScene('company-inactive', async ({ page, messages }) => {
  await editApiReply(page, '/companies/', (reply) => ({
    ...reply,
    cumulative: reply.cumulative.map(({ month }) => ({ month, count: reply.company.totalCount })),
    monthly: scaleCounts(reply.monthly, 0),
  }));
  await openLargestCompany(page, messages.charts.noRecords);
});

defineScene(
  'company-large-values',
  async ({ page, messages }) => {
    await editApiReply(page, '/companies/', (reply) => {
      reply.company.name = LONG_COMPANY_NAME;
      reply.topManufacturers[0].name = LONG_COMPANY_NAME;
      return scaleCounts(reply, Math.ceil(3_000_000 / reply.company.totalCount));
    });
    await openLargestCompany(page, messages.company.cumulative);
  },
  { isScrollable: true },
);

defineScene('company-loading', async ({ page, messages }) => {
  await stallApi(page, '/companies/');
  await openLargestCompany(page, messages.company.title);
});

defineScene('company-offline', async ({ page, messages }) => {
  await disconnectApi(page);
  await openLargestCompany(page, messages.common.errors.offline.title);
});

defineScene('company-error', async ({ page, messages }) => {
  await failApi(page, '/companies/');
  await openLargestCompany(page, messages.common.errors.server.title);
});

defineScene('company-not-found', async ({ page, messages }) => {
  await page.goto('/companies/unknown-id');
  await getText(page, messages.common.errors.notFound.title).waitFor();
});

defineScene('companies', async ({ page }) => {
  await editApiReply(page, '/companies', (reply) => {
    Object.assign(reply.items[0], { name: LONG_COMPANY_NAME, totalCount: 1_234_567 });
    return reply;
  });
  await page.goto('/companies');
  await page.getByTestId('company-row').first().waitFor();
});

defineScene('companies-search', async ({ page }) => {
  await searchCompanies(page, '전자');
  await page
    .getByTestId('company-row')
    .filter({ hasNotText: '전자' })
    .first()
    .waitFor({ state: 'detached' });
});

defineScene('companies-no-match', async ({ page, messages }) => {
  await searchCompanies(page, 'zzqqxx');
  await getText(page, messages.company.list.noMatch.title).waitFor();
});

defineScene('companies-empty', async ({ page, messages }) => {
  await editApiReply(page, '/companies', () => ({ items: [], nextCursor: null }));
  await page.goto('/companies');
  await getText(page, messages.company.list.empty.title).waitFor();
});

defineScene('companies-loading', async ({ page, messages }) => {
  await stallApi(page, '/companies');
  await page.goto('/companies');
  await page.getByRole('progressbar').waitFor();
});

defineScene('companies-offline', async ({ page, messages }) => {
  await disconnectApi(page);
  await page.goto('/companies');
  await getText(page, messages.common.errors.offline.title).waitFor();
});
