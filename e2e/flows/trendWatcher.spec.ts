import { expect, test } from '@playwright/test';

import { fetchFromApi, publishAtAgencies } from '@/e2e/support/api';

import {
  getRecordRow,
  getRows,
  getText,
  pressButton,
  selectTab,
  submitSearch,
  swipeLeft,
} from './actions';
import { buildNewRecord, publishNewRecord } from './records';

test("opens this week's records from their count on Home", async ({ page }) => {
  const { weekCounts } = await fetchFromApi('/home');
  await page.goto('/');

  await pressButton(page, new RegExp(`^New this week: ${weekCounts.total} `));

  await expect(getText(page, `${weekCounts.total} records`)).toBeVisible();
});

test('narrows the latest records to major brands', async ({ page }) => {
  const brandRecord = await publishNewRecord({ companyName: '삼성전자(주)' });
  const otherRecord = await publishNewRecord();
  await page.goto('/');

  await pressButton(page, 'Major brands');

  await expect(getRecordRow(page, brandRecord)).toBeVisible();
  await expect(getRecordRow(page, otherRecord)).toBeHidden();
});

test('is told of a record that is collected while Home is open', async ({ page }) => {
  const { todayCounts } = await fetchFromApi('/home');
  const socketOpened = page.waitForEvent('websocket', (socket) =>
    socket.url().endsWith('/updates'),
  );
  await page.goto('/');
  await socketOpened;

  await publishNewRecord();
  await pressButton(page, '1 new record');

  await expect(page.getByLabel(`New today: ${todayCounts.total + 1} `)).toBeVisible();
});

test('saves a record with a note, then swipes it away', async ({ page }) => {
  await page.goto('/');
  await getRows(page).first().click();
  await pressButton(page, 'Save record');
  await pressButton(page, /^No note yet/);
  await page.getByRole('textbox', { name: 'Note' }).fill('check price');
  await pressButton(page, 'Save note');
  await page.goto('/saved');

  await swipeLeft(getRows(page).filter({ hasText: 'check price' }));

  await expect(getText(page, 'Nothing saved yet.')).toBeVisible();
});

test('sees a saved record, company and search flagged after a collection', async ({ page }) => {
  const record = await publishNewRecord({ productName: '별자리 무드등' });
  const newRecord = buildNewRecord({
    productName: '별자리 무드등',
    companyName: record.companyName,
  });
  const newsCard = page.getByTestId('news-card');

  await test.step('save the search, the record and its company', async () => {
    await page.goto('/');
    await submitSearch(page, '별자리');
    await pressButton(page, 'Save search');
    await getText(page, record.modelName).click();
    await pressButton(page, 'Save record');
    await getText(page, record.companyName).click();
    await pressButton(page, 'Save company');
  });

  await publishAtAgencies({ cancelledCertNumbers: [record.certNumber], newRecords: [newRecord] });
  await page.goto('/');

  await test.step('the record is flagged as changed', async () => {
    await newsCard.getByText('Changed since saved').click();
    await expect(getRecordRow(page, record)).toContainText('Cancelled');
    await expect(getRecordRow(page, record)).toContainText('Status changed since you saved it');
  });

  await test.step('the search marks its new record', async () => {
    await selectTab(page, 'Home');
    await newsCard.getByText('별자리').click();
    await expect(getRecordRow(page, newRecord).getByText('New')).toBeVisible();
  });

  await test.step('the company marks its new record', async () => {
    await selectTab(page, 'Home');
    await newsCard.getByText(record.companyName).click();
    await expect(page.getByTestId('new-records')).toContainText(newRecord.modelName);
  });
});
