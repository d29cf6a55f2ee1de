import type { Page } from '@playwright/test';

import { seedStore } from '../support/storage';

export const FILTERED_SEARCH = { query: '충전기', filters: { period: '3m', countries: ['CN'] } };

const EARLIER_TIME = '2026-01-01T00:00:00.000Z';

export function seedRecentSearches(page: Page, searches: object[]) {
  return seedStore(page, 'recent-searches', {
    searches: searches.map((search) => ({ filters: {}, usedAt: EARLIER_TIME, ...search })),
  });
}

export function seedSavedSearches(page: Page, searches: object[]) {
  return seedStore(page, 'saved-searches', {
    searches: searches.map((search) => ({ filters: {}, lastSeenAt: EARLIER_TIME, ...search })),
  });
}

/** Runs `search`, with its filters, by tapping it in the recent searches. */
export async function runSearch(page: Page, search: object) {
  await seedRecentSearches(page, [search]);
  await page.goto('/search');
  await page.getByTestId('recent-search').click();
}

export function waitForRecords(page: Page) {
  return page.getByTestId('record-list').waitFor();
}
