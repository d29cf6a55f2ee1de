import { createSavedCompany } from '@/domain/saved/savedCompany';
import { createSavedRecord } from '@/domain/saved/savedRecord';
import { disconnectApi, editApiReply, failApi, fetchFromApi, stallApi } from '@/e2e/support/api';
import { seedStore } from '@/e2e/support/storage';
import { buildHome, buildSource } from '@/test/builders/home';

import { defineScene } from './defineScene';

const NO_COUNTS = { total: 0, rra: 0, kc: 0 };
const LAST_WEEK = new Date(Date.now() - 7 * 24 * 3_600_000);

async function openHome(page, expectedText) {
  await page.goto('/');
  await page.getByText(expectedText).waitFor();
}

async function seedDelayedCache(page) {
  const { latestItems } = await fetchFromApi('/home');
  const lastSyncedAt = '2026-03-06T16:10:00+09:00';
  const payload = buildHome({
    date: '2026-03-06',
    lastSyncedAt,
    latestItems: latestItems.map((item) => ({ ...item, certDate: '2026-03-06' })),
    sources: [buildSource({ source: 'KC', lastSyncedAt: '2026-03-04T05:12:00+09:00' })],
  });
  await seedStore(page, 'cached-home', {
    cachedHome: { payload, fetchedAt: Date.parse(lastSyncedAt) },
  });
}

async function seedNews(page) {
  const [cancelled] = (await fetchFromApi('/search?status=cancelled')).items;
  const detail = await fetchFromApi(`/certifications/${cancelled.id}`);
  const [company] = (await fetchFromApi('/companies')).items;

  await seedStore(page, 'saved-records', {
    records: [createSavedRecord({ ...detail, status: 'active', statusReason: null }, LAST_WEEK)],
  });
  await seedStore(page, 'saved-companies', {
    companies: [createSavedCompany({ ...company, totalCount: company.totalCount - 12 }, LAST_WEEK)],
  });
  await seedStore(page, 'saved-searches', {
    searches: ['충전기', '무선', '완구'].map((query) => ({
      query,
      filters: {},
      lastSeenAt: LAST_WEEK,
    })),
  });
}

defineScene('home', ({ page, messages }) => openHome(page, messages.home.counts.today), {
  isScrollable: true,
});

defineScene('home-major-brands', async ({ page, messages }) => {
  await page.goto('/');
  await page.getByText(messages.home.latest.majorBrands).click();
});

defineScene(
  'home-major-brands-empty',
  async ({ page, messages }) => {
    await editApiReply(page, '/home', (home) => ({ ...home, majorBrandItems: [] }));
    await page.goto('/');
    await page.getByText(messages.home.latest.majorBrands).click();
  },
  { isScrollable: true },
);

defineScene('home-news', async ({ page }) => {
  await seedNews(page);
  await page.goto('/');
  await page.getByTestId('news-card').getByRole('button').nth(2).waitFor();
});

defineScene('home-new-records', async ({ page, messages }) => {
  const message = JSON.stringify({ source: 'KC', insertedCount: 12 });
  await page.routeWebSocket(/\/updates$/, (socket) => socket.send(message));
  await openHome(page, messages.home.latest.newRecords(12));
});

defineScene('home-none-today', async ({ page, messages }) => {
  await editApiReply(page, '/home', (home) => ({ ...home, todayCounts: NO_COUNTS }));
  await openHome(page, messages.home.counts.today);
});

defineScene('home-offline-delayed', async ({ page, messages }) => {
  await seedDelayedCache(page);
  await disconnectApi(page);
  await openHome(page, messages.home.delay.title);
});

defineScene('home-cached-error', async ({ page, messages }) => {
  await openHome(page, messages.home.counts.today);
  await failApi(page);
  await openHome(page, messages.common.errors.server.title);
});

defineScene('home-loading', async ({ page, messages }) => {
  await stallApi(page);
  await openHome(page, messages.home.latest.title);
});

defineScene('home-empty', async ({ page, messages }) => {
  await editApiReply(page, '/home', (home) => ({ ...home, recordCounts: NO_COUNTS }));
  await openHome(page, messages.home.empty.title);
});

defineScene('home-no-connection', async ({ page, messages }) => {
  await disconnectApi(page);
  await openHome(page, messages.common.errors.offline.title);
});

defineScene('home-error', async ({ page, messages }) => {
  await failApi(page);
  await openHome(page, messages.common.errors.server.title);
});
