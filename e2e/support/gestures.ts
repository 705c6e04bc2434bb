import type { Page } from '@playwright/test';

const STEP_COUNT = 8;

/** Drags a finger horizontally. A mouse would start the browser's own dragging of an image. */
export async function swipeHorizontally(
  page: Page,
  { fromX, toX, y }: { fromX: number; toX: number; y: number },
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: fromX + ((toX - fromX) * step) / STEP_COUNT, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
