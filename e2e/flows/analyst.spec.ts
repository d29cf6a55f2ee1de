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
