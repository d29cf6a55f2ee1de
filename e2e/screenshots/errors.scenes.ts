import type { Page } from '@playwright/test';

import { defineScene } from './defineScene';

/** Makes every render that formats a date throw. */
function breakDateFormatting(page: Page) {
  return page.addInitScript(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: undefined });
  });
}

defineScene('not-found', async ({ page, messages }) => {
  await page.goto('/unknown-route');
  await page.getByText(messages.common.errors.notFound.title).waitFor();
});

for (const [name, url] of [
  ['render-error-tab', '/statistics'],
  ['render-error-stacked', '/companies'],
]) {
  defineScene(name, async ({ page, messages }) => {
    await breakDateFormatting(page);
    await page.goto(url);
    await page.getByRole('heading', { name: messages.common.errors.render.title }).waitFor();
  });
}
