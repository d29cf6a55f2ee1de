import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { MESSAGES } from '@/locales';
import type { Messages } from '@/locales/ko';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const TRANSITION_DURATION_MS = 500;
const MAX_FULL_HEIGHT = 2400;

type SceneContext = { page: Page; messages: Messages };

/**
 * Writes `screenshots/<variant>/<name>.png` once `prepareScene` has brought the app into a state.
 * `isScrollable` adds `<name>-full.png`, on a viewport tall enough for the scrolled content.
 */
export function defineScene(
  name: string,
  prepareScene: (context: SceneContext) => Promise<unknown>,
  { isScrollable = false } = {},
) {
  test(name, async ({ page, locale }, { project }) => {
    await prepareScene({ page, messages: MESSAGES[new Intl.Locale(locale).language] });

    // Wraps Korean as `lineBreakStrategyIOS` does. Android differs: see docs/phone-builds.md.
    await page.addStyleTag({ content: 'body { word-break: keep-all }' });
    const basePath = path.join(OUTPUT_DIRECTORY, project.name, name);
    await saveScreenshot(page, `${basePath}.png`);
    if (isScrollable) {
      await fitViewportToContent(page);
      await saveScreenshot(page, `${basePath}-full.png`);
    }
    expect(await page.pageErrors()).toEqual([]);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  });
}

async function saveScreenshot(page: Page, filePath: string) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: filePath });
}

async function fitViewportToContent(page: Page) {
  const { width, height } = page.viewportSize();
  const hiddenHeights = await page
    .locator('div')
    .evaluateAll((elements) =>
      elements
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    );
  const fullHeight = Math.min(height + Math.max(0, ...hiddenHeights), MAX_FULL_HEIGHT);
  await page.setViewportSize({ width, height: fullHeight });
}
