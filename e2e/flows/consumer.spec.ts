import { expect, test } from '@playwright/test';

import { editApiReply, fetchFromApi, publishAtAgencies } from '@/e2e/support/api';

import { getRecordRow, getRows, getText, pressButton, submitSearch } from './actions';
import { publishNewRecord } from './records';

test('goes from Home through Search to the record of a number on a label', async ({ page }) => {
  const record = await publishNewRecord();
  await page.goto('/');

  await pressButton(page, 'Model or certification number');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type(record.certNumber.replace('-', '').toLowerCase());
  await getRows(page).first().getByText(record.modelName).click();

  await expect(getText(page, 'Conforming')).toBeVisible();
  await expect(getText(page, record.certNumber)).toBeVisible();
  await expect(getText(page, 'South Korea')).toBeVisible();
  await expect(getText(page, /not an official certification body/)).toBeVisible();
});

test('finds a record by part of its Korean product name', async ({ page }) => {
  const record = await publishNewRecord({ productName: '접이식 달빛충전기' });
  await page.goto('/');

  await submitSearch(page, '빛충전');

  await expect(getRecordRow(page, record)).toBeVisible();
});

test('is warned that a certified product was recalled', async ({ page }) => {
  const record = await publishNewRecord();
  await publishAtAgencies({ recalledCertNumbers: [record.certNumber] });
  await page.goto('/');

  await submitSearch(page, record.modelName);
  await getRecordRow(page, record).getByText('Recalled').click();

  await expect(getText(page, 'This product was recalled')).toBeVisible();
});

test('reads the whole of a long manufacturer name that has no spaces', async ({ page }) => {
  const manufacturer = 'SHENZHENSAMPLEINTELLIGENTTECHNOLOGYDEVELOPMENT';
  const [{ id }] = (await fetchFromApi('/home')).latestItems;
  await editApiReply(page, '/certifications/', (record) => ({ ...record, manufacturer }));

  await page.goto(`/certifications/${id}`);

  const { x, width } = await getText(page, manufacturer).boundingBox();
  expect(x + width).toBeLessThan(page.viewportSize().width);
});
