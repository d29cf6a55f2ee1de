/** What a user sees and does, in the English app. */
import type { Locator, Page } from '@playwright/test';

// Covered screens and inactive tabs stay mounted, marked as hidden.
const ACTIVE_SCREEN_SELECTOR = ':not([aria-hidden="true"] *):visible';

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).and(page.locator(ACTIVE_SCREEN_SELECTOR)).first();
}

export function getRows(page: Page, testId = 'record-row') {
  return page.getByTestId(testId).and(page.locator(ACTIVE_SCREEN_SELECTOR));
}

export function getRecordRow(page: Page, { modelName }) {
  return getRows(page).filter({ hasText: modelName }).first();
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function submitSearch(page: Page, query: string) {
  await selectTab(page, 'Search');
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('searchbox').press('Enter');
}

export async function swipeLeft(row: Locator) {
  await row.hover();
  const { mouse } = row.page();
  const { x, y, width, height } = await row.boundingBox();
  await mouse.move(x + width * 0.9, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * 0.2, y + height / 2, { steps: 15 });
  await mouse.up();
}
