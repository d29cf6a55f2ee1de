import { expect, type Locator, test } from '@playwright/test';

const STEP_COUNT = 20;

test.use({ hasTouch: true });

/** Uses touch events, because a mouse drag never scrolls. */
async function swipeFromCenter(chart: Locator, { deltaX = 0, deltaY = 0 }) {
  await chart.locator('path').first().waitFor({ state: 'attached' });
  const { x, y, width, height } = await chart.boundingBox();
  const session = await chart.page().context().newCDPSession(chart.page());
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const progress = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a horizontal swipe on a chart selects a bar', async ({ page }) => {
  await page.goto('/statistics');
  const chart = page.getByTestId('registrations-chart');

  await swipeFromCenter(chart, { deltaX: -100 });

  await expect(chart).toHaveAttribute('aria-valuetext', /^\d{4} · /);
});

test('a vertical swipe on a chart scrolls the screen', async ({ page }) => {
  await page.goto('/statistics');

  await swipeFromCenter(page.getByTestId('registrations-chart'), { deltaY: -150 });

  await expect(page.getByRole('button', { name: 'All time' })).not.toBeInViewport();
});
