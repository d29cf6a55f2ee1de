import type { Page } from '@playwright/test';

import { defineScene } from './defineScene';
import { PHONE, seedSavedItems } from './savedFixtures';

async function openSaved(page: Page, messages) {
  await seedSavedItems(page);
  await page.goto('/saved');
  await page.getByText(messages.saved.noLongerListed).waitFor();
}

async function startSwipe(page: Page, distance: number) {
  const { x, y, width } = await page.getByTestId('record-row').nth(1).boundingBox();
  await page.mouse.move(x + width - 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + 40, { steps: 10 });
}

defineScene('saved-records', ({ page, messages }) => openSaved(page, messages));

defineScene('saved-swipe', async ({ page, messages }) => {
  await openSaved(page, messages);
  await startSwipe(page, 100);
});

defineScene('saved-undo', async ({ page, messages }) => {
  await openSaved(page, messages);
  await startSwipe(page, 180);
  await page.mouse.up();
  await page.getByRole('button', { name: messages.common.undo }).waitFor();
});

defineScene('saved-note', async ({ page, messages }) => {
  await openSaved(page, messages);
  await page.getByText(PHONE.modelName).click();
});

defineScene('saved-note-too-long', async ({ page, messages }) => {
  await openSaved(page, messages);
  await page.getByText(PHONE.modelName).click();
  await page.getByRole('textbox').fill('출시 가격 확인하기. '.repeat(18));
});

defineScene('saved-note-discard', async ({ page, messages }) => {
  await openSaved(page, messages);
  await page.getByText(messages.saved.changes.statusChanged).click();
  await page.getByRole('textbox').fill('환불 문의');
  await page.getByRole('button', { name: messages.common.close }).click();
});

defineScene('saved-companies', async ({ page, messages }) => {
  await openSaved(page, messages);
  await page.getByRole('tab', { name: messages.saved.companies.segment }).click();
});

for (const segment of ['records', 'companies'] as const) {
  defineScene(`saved-${segment}-empty`, async ({ page, messages }) => {
    await page.goto(`/saved?segment=${segment}`);
    await page.getByText(messages.saved[segment].emptyTitle).waitFor();
  });
}
