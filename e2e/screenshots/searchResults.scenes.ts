import type { Page } from '@playwright/test';

import { buildCertification, buildRecall } from '@/test/builders/certification';
import { buildSearchPage } from '@/test/builders/search';

import { defineScene } from './defineScene';
import { FILTERED_SEARCH, runSearch, waitForRecords } from './searchSteps';
import { disconnectApi, editApiReply, failApi, fetchFromApi, stallApi } from '../support/api';

const KETTLE = buildCertification({
  certNumber: 'HU07123-17001A',
  modelName: 'KT-1700',
  productName: '전기주전자',
  companyName: '가람전기(주)',
  category: 'appliance',
  certDate: '2017-04-03',
});

const MATCHING_SEARCHES = {
  results: FILTERED_SEARCH,
  companies: { query: 'Samsung' },
  'exact-number': {
    query: 'hu0712317001a',
    filters: { source: 'RRA' },
    reply: { items: [KETTLE], exactMatchCount: 1 },
  },
  statuses: {
    query: '주전자',
    reply: {
      items: [
        { modelName: 'KT-17', status: 'changed', statusReason: 'expired' },
        { modelName: 'KT-1700W', status: 'cancelled', statusReason: 'revoked' },
        { modelName: 'KT-1700WH-KR01', status: 'changed', statusReason: 'unknown' },
        { modelName: 'KT-18' },
      ].map((record) => ({ ...KETTLE, ...record, id: record.modelName, isRecalled: true })),
    },
  },
  'matched-fields': {
    query: 'nova',
    reply: {
      highlightTerms: ['nova'],
      items: [
        buildCertification({ id: 'derived', derivedModels: ['MG-PAD16', 'NOVA-15W'] }),
        { ...KETTLE, manufacturer: 'Guangdong Shunde District Nova Appliances Co., Ltd.' },
        buildCertification({ id: 'number', source: 'RRA', certNumber: 'R-R-HBE-NOVA15' }),
        buildCertification({
          id: 'long',
          source: 'RRA',
          category: 'audio',
          modelName: 'WF-710N',
          productName: '특정소출력 무선기기(무선데이터통신시스템용 무선기기)(Nova 이어폰)',
        }),
      ],
    },
  },
};

const EMPTY_SEARCHES = {
  'no-matches': {
    query: '가습기',
    filters: {
      source: 'RRA',
      period: 'today',
      categories: ['phone', 'tablet'],
      countries: ['DE'],
      status: 'cancelled',
    },
  },
  suggestion: { query: 'tkatjd' },
  initials: { query: 'ㅅㅅㅈㅈ' },
  'number-not-found': {
    query: 'HUO7123-17001A',
    reply: { certNumber: 'HUO7123-17001A', similarItems: [KETTLE] },
  },
  'retail-code': { query: 'KT-1700WHKR', reply: { similarItems: [KETTLE] } },
  'number-recalled': {
    query: 'HU07123-17001A',
    reply: { certNumber: 'HU07123-17001A', recalls: [buildRecall({ recallType: 'ordered' })] },
  },
};

async function runSearchWithReply(page: Page, { reply, ...search }) {
  if (reply) await editApiReply(page, '/search?', () => buildSearchPage(reply));
  await runSearch(page, search);
}

for (const [name, search] of Object.entries(MATCHING_SEARCHES)) {
  defineScene(`search-${name}`, async ({ page }) => {
    await runSearchWithReply(page, search);
    await waitForRecords(page);
  });
}

for (const [name, search] of Object.entries(EMPTY_SEARCHES)) {
  defineScene(`search-${name}`, async ({ page, messages }) => {
    await runSearchWithReply(page, search);
    await page.getByText(messages.search.empty.title).waitFor();
  });
}

for (const [name, breakApi] of Object.entries({
  offline: disconnectApi,
  error: failApi,
  timeout: stallApi,
})) {
  defineScene(`search-${name}`, async ({ page, messages }) => {
    await breakApi(page, '/search');
    await runSearch(page, { query: '무선 이어폰' });
    await page.getByRole('button', { name: messages.common.retry }).waitFor();
  });
}

defineScene('search-loading', async ({ page }) => {
  await stallApi(page, '/search');
  await runSearch(page, { query: '무선 이어폰' });
});

defineScene('search-typing', async ({ page }) => {
  await runSearch(page, { query: '충전' });
  await waitForRecords(page);
  await stallApi(page, '/search');
  await page.getByRole('searchbox').fill('충전기');
  await page.getByRole('progressbar').waitFor();
});

defineScene('search-next-page-error', async ({ page, messages }) => {
  await runSearch(page, { query: '무선' });
  await waitForRecords(page);
  await failApi(page, '/search');
  await page.getByTestId('record-row').nth(29).scrollIntoViewIfNeeded();
  await page
    .getByText(messages.common.nextPageFailed)
    .evaluate((element) => element.scrollIntoView());
});

defineScene('search-refresh-failed', async ({ page, messages }) => {
  await page.clock.install();
  await runSearch(page, FILTERED_SEARCH);
  await waitForRecords(page);
  await disconnectApi(page);
  await page.clock.fastForward('02:00');
  // The app takes this for a return to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByText(messages.common.showingEarlierData).waitFor();
});

defineScene('search-exporting', async ({ page, messages }) => {
  await runSearch(page, FILTERED_SEARCH);
  await waitForRecords(page);
  await stallApi(page, '/search');
  await page.getByLabel(messages.export.searchResults).click();
});

defineScene('search-export-error', async ({ page, messages }) => {
  await runSearch(page, FILTERED_SEARCH);
  await waitForRecords(page);
  await failApi(page, '/search');
  await page.getByLabel(messages.export.searchResults).click();
  await page.getByText(messages.export.failed).waitFor();
});

defineScene('search-export-limit', async ({ page, messages }) => {
  await page.goto('/results?filters={}');
  await page.getByLabel(messages.export.searchResults).click();
  await page.getByText(messages.export.truncated.title).waitFor();
  // A browser has no share sheet, so the export ends in an error that a phone does not show.
  const errorToast = page.getByText(messages.export.failed);
  await errorToast.waitFor();
  await errorToast.waitFor({ state: 'hidden' });
});

defineScene('search-in-company', async ({ page }) => {
  const [{ id, name }] = (await fetchFromApi('/stats')).topCompanies;
  await page.goto(
    `/results?filters=${encodeURIComponent(JSON.stringify({ company: { id, name } }))}`,
  );
  await waitForRecords(page);
});
