import { expect, test } from '@playwright/test';

import { formatCount } from '@/domain/numberFormat';
import { fetchFromApi } from '@/e2e/support/api';

import { getRows, getText, pressButton, selectTab } from './actions';

test("opens the analysis of the ranking's first company and saves it", async ({ page }) => {
  const [company] = (await fetchFromApi('/stats')).topCompanies;
  await page.goto('/');

  await selectTab(page, 'Statistics');
  await getText(page, 'All time').click();
  await expect(getRows(page, 'ranking-row')).toHaveCount(20);
  await getRows(page, 'ranking-row').first().getByText(company.name).click();

  await expect(page.getByTestId('company-summary')).toContainText(formatCount(company.count));
  await expect(page.getByTestId('cumulative-card')).toContainText(formatCount(company.count));

  await pressButton(page, 'Save company');
  await page.goto('/saved?segment=companies');

  await expect(getText(page, company.name)).toBeVisible();
});

test('compares a competitor with another company', async ({ page }) => {
  const [company, otherCompany] = (await fetchFromApi('/companies')).items;
  await page.goto('/');

  await pressButton(page, /^Total companies/);
  await getText(page, company.name).click();
  await pressButton(page, 'Compare with another company');
  await page.getByRole('searchbox').fill(otherCompany.name);
  await getText(page, otherCompany.name).click();

  await expect(page.getByTestId('comparison')).toContainText(formatCount(company.totalCount));
  await expect(page.getByTestId('comparison')).toContainText(formatCount(otherCompany.totalCount));
});

test('opens exactly the records that a country share counts', async ({ page }) => {
  const { countries } = await fetchFromApi('/stats?source=KC&period=1m');
  const china = countries.find(({ key }) => key === 'CN');
  await page.goto('/statistics');

  await selectTab(page, 'KC');
  await getText(page, '1 month').click();
  await pressButton(page, new RegExp(`^China.*\\b${china.count}\\b`));

  await expect(page).toHaveURL(/\/results/);
  await expect(getText(page, `${china.count} records`)).toBeVisible();
});
