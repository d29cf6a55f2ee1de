import { defineScene } from './defineScene';

defineScene(
  'about',
  async ({ page, messages }) => {
    await page.goto('/about');
    await page.getByText(messages.about.sources.title).waitFor();
  },
  { isScrollable: true },
);

defineScene('about-clear-confirmation', async ({ page, messages }) => {
  await page.goto('/about');
  await page.getByText(messages.about.clearData.action).click();
  await page.getByText(messages.about.clearData.confirm).waitFor();
});
