import { expect, type Page, test } from '@playwright/test';

import { fetchFromApi } from '@/e2e/support/api';
import { dragAcrossChart } from '@/e2e/support/charts';

import { pressButton, selectTab } from './actions';

function parseRecordCount(text: string) {
  return Number(text.match(/([\d,]+) records?/)[1].replaceAll(',', ''));
}

/** Pages through the search that `openResults` makes the app request, then goes back. */
async function countOpenedRecords(page: Page, openResults: () => Promise<void>) {
  const [request] = await Promise.all([page.waitForRequest(/\/search\?/), openResults()]);
  const { searchParams } = new URL(request.url());
  const recordIds = new Set();
  let reply;
  do {
    reply = await fetchFromApi(`/search?${searchParams}`);
    reply.items.forEach(({ id }) => recordIds.add(id));
    searchParams.set('cursor', reply.nextCursor);
  } while (reply.nextCursor);
  await pressButton(page, 'Back');
  return recordIds.size;
}

async function openStatistics(page: Page, source: string, period: string) {
  await page.goto('/statistics');
  await selectTab(page, source);
  await pressButton(page, period);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function openLargestCompany(page: Page) {
  const [company] = (await fetchFromApi('/companies')).items;
  await page.goto(`/companies/${company.id}`);
}

for (const scope of ['categories', 'countries']) {
  test(`each legend row of the ${scope} opens the records that it counts`, async ({ page }) => {
    await openStatistics(page, 'KC', '3 months');
    const rows = page.getByTestId(`${scope}-card`).getByRole('button', { name: /^(?!Other)/ });
    await expect(rows.first()).toBeVisible();

    for (const row of await rows.all()) {
      const expectedCount = parseRecordCount(await row.getAttribute('aria-label'));

      expect(await countOpenedRecords(page, () => row.click())).toBe(expectedCount);
    }
  });

  test(`the "Other" slice of the ${scope} opens the records that it groups`, async ({ page }) => {
    const otherSlice = (await fetchFromApi('/stats?source=RRA&period=3m'))[scope].at(-1);
    await openStatistics(page, 'RRA', '3 months');
    const donut = page.getByTestId(`${scope}-chart`);
    // The last slice ends at the top of the ring.
    const position = { x: (await donut.boundingBox()).width / 2 - 2, y: 8 };

    expect(await countOpenedRecords(page, () => donut.click({ position }))).toBe(otherSlice.count);
  });
}

test("a company's month opens the records that it counts", async ({ page }) => {
  await openLargestCompany(page);
  await dragAcrossChart(page, 'registrations-chart', 0.8);
  const readout = await page.getByTestId('registrations-chart').getAttribute('aria-valuetext');

  const recordCount = await countOpenedRecords(page, () => pressButton(page, 'View records'));

  expect(recordCount).toBe(parseRecordCount(readout));
});

test("a company's category opens the records that it counts", async ({ page }) => {
  await openLargestCompany(page);
  const row = page.getByTestId('categories-card').getByRole('button').first();
  const expectedCount = parseRecordCount(await row.getAttribute('aria-label'));

  expect(await countOpenedRecords(page, () => row.click())).toBe(expectedCount);
});
