import { expect, test } from '@playwright/test';

import { disconnectApi, fetchFromApi } from '@/e2e/support/api';

import { getRows, getText, pressButton, selectTab, submitSearch } from './actions';

async function saveLatestRecord(page) {
  const [record] = (await fetchFromApi('/home')).latestItems;
  await page.goto(`/certifications/${record.id}`);
  await pressButton(page, 'Save record');
  return record;
}

async function restartWithoutApi(page) {
  await disconnectApi(page);
  await page.goto('/');
}

test('starts on the cached Home without a connection to the API', async ({ page }) => {
  await page.goto('/');
  const recordCounts = await page.getByLabel('Total records').textContent();

  await restartWithoutApi(page);

  await expect(getText(page, /^Offline, showing data from/)).toBeVisible();
  await expect(page.getByLabel('Total records')).toHaveText(recordCounts);
});

test('opens a saved record without a connection to the API', async ({ page }) => {
  const record = await saveLatestRecord(page);
  await restartWithoutApi(page);

  await selectTab(page, 'Saved');
  await getRows(page).click();
  await pressButton(page, 'View details');

  await expect(getText(page, record.certNumber)).toBeVisible();
});

test('retries a search once the API is reachable again', async ({ page }) => {
  await restartWithoutApi(page);
  await submitSearch(page, '충전');
  await expect(getText(page, 'No connection')).toBeVisible();

  await page.unrouteAll();
  await pressButton(page, 'Retry');

  await expect(getRows(page).first()).toBeVisible();
});

test('leaves nothing in storage after "Clear local data"', async ({ page }) => {
  await saveLatestRecord(page);
  await pressButton(page, 'Back');

  await pressButton(page, 'About');
  await pressButton(page, 'Clear local data');
  await pressButton(page, 'Clear everything');

  await expect(getText(page, 'Local data cleared')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});
