import { defineScene } from './defineScene';
import {
  FILTERED_SEARCH,
  runSearch,
  seedRecentSearches,
  seedSavedSearches,
  waitForRecords,
} from './searchSteps';

defineScene('search-first-use', async ({ page, messages }) => {
  await page.goto('/search');
  await page.getByText(messages.search.categories).waitFor();
});

defineScene('search-recent', async ({ page, messages }) => {
  await seedRecentSearches(page, [
    { query: '무선 충전기', filters: { source: 'KC', period: '1m' } },
    { query: 'HB-S958N' },
    { query: '한빛전자', filters: { period: '1w' } },
  ]);
  await page.goto('/search');
  await page.getByText(messages.search.recent.title).waitFor();
});

defineScene('search-one-character', async ({ page, messages }) => {
  await seedRecentSearches(page, [FILTERED_SEARCH]);
  await page.goto('/search');
  await page.getByRole('searchbox').fill('충');
  await page.getByText(messages.search.queryTooShort).waitFor();
});

defineScene('search-all-categories', async ({ page, messages }) => {
  await page.goto('/search');
  await page.getByText(messages.common.seeAll).click();
});

defineScene('search-saved-searches', async ({ page, messages }) => {
  await seedSavedSearches(page, [
    { query: '삼성', filters: { source: 'RRA' } },
    { query: '', filters: { categories: ['toy', 'children'], countries: ['CN'] } },
    {
      query: '특정소출력 무선기기(무선데이터통신시스템용 무선기기)',
      filters: { source: 'KC', period: '3m', status: 'cancelled' },
    },
  ]);
  await seedRecentSearches(page, [FILTERED_SEARCH]);
  await Promise.all([page.waitForResponse('**/search/counts'), page.goto('/search')]);
  await page.getByText(messages.search.saved.title).waitFor();
});

defineScene('search-new-records', async ({ page, messages }) => {
  await seedSavedSearches(page, [{ query: '', filters: { categories: ['power'] } }]);
  await page.goto('/search');
  await page.getByTestId('saved-search').click();
  await page.getByText(messages.search.saved.showNewOnly).waitFor();
});

defineScene('search-saved-limit', async ({ page, messages }) => {
  await seedSavedSearches(
    page,
    Array.from({ length: 20 }, (_, index) => ({ query: `SM-S9${index}` })),
  );
  await runSearch(page, { query: '이어폰' });
  await waitForRecords(page);
  await page.getByLabel(messages.search.saved.save).click();
});

for (const pickerName of [null, 'categories', 'countries', 'status']) {
  defineScene(`search-filter-${pickerName ?? 'sheet'}`, async ({ page, messages }) => {
    await runSearch(page, FILTERED_SEARCH);
    await waitForRecords(page);
    await page.getByLabel(messages.search.filters.title).click();
    if (pickerName)
      await page.getByText(messages.search.filters[pickerName], { exact: true }).click();
  });
}

defineScene('search-all-records', async ({ page, messages }) => {
  await page.goto('/');
  await page.getByText(messages.common.seeAll).click();
  await waitForRecords(page);
});

defineScene('search-filter-date-range', async ({ page, messages }) => {
  const company = {
    id: 'unknown',
    name: 'SHENZHEN SAMPLE INTELLIGENT ELECTRONICS TECHNOLOGY CO., LTD.',
  };
  await runSearch(page, {
    query: '충전기',
    filters: { company, dateRange: { from: '2026-11-01', to: '2026-11-30' } },
  });
  await page.getByLabel(messages.search.filters.title).click();
});
