import type { Page } from '@playwright/test';

/** Drags across the chart from its left edge to `ratio` of its width. */
export async function dragAcrossChart(page: Page, testId: string, ratio: number) {
  const chart = page.getByTestId(testId);
  await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await chart.locator('path').first().waitFor({ state: 'attached' });
  const { x, y, width, height } = await chart.boundingBox();
  await page.mouse.move(x + 1, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * ratio, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

/** Multiplies every record count in an API reply, which keeps its figures consistent. */
export function scaleCounts(reply: object, factor: number) {
  const countKeyPattern = /^(total|rra|kc|count|.+Count)$/;
  return JSON.parse(JSON.stringify(reply), (key, value) =>
    countKeyPattern.test(key) ? value * factor : value,
  );
}
