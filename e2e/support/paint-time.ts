import type { Page } from '@playwright/test';

export type PaintTarget = { path: RegExp; text?: string };

// Runs in the page, since Playwright's own waits poll too rarely to time a paint.
function watchNextPaint({ path, text = '' }: PaintTarget): { durationMs: Promise<number> } {
  const timeoutMs = 10_000;

  function isPainted() {
    const skeletons = [...document.querySelectorAll('[role=progressbar]')];
    return (
      path.test(location.pathname) &&
      !skeletons.some((skeleton) => skeleton.checkVisibility()) &&
      document.body.innerText.includes(text)
    );
  }

  async function measureFromEvent() {
    const event = await new Promise<Event>((resolve) => {
      addEventListener('pointerup', resolve, { capture: true, once: true });
      addEventListener('input', resolve, { capture: true, once: true });
    });
    while (performance.now() - event.timeStamp < timeoutMs) {
      await new Promise(requestAnimationFrame);
      if (isPainted()) return performance.now() - event.timeStamp;
    }
    throw new Error(`path=${path} with text="${text}" was not painted within ${timeoutMs} ms.`);
  }

  return { durationMs: measureFromEvent() };
}

/** Milliseconds from the tap or keystroke of `action` to the first frame with no skeleton left. */
export async function measurePaintTime(
  page: Page,
  action: () => Promise<void>,
  target: PaintTarget,
): Promise<number> {
  const watcher = await page.evaluateHandle(watchNextPaint, target);
  await action();
  return watcher.evaluate(({ durationMs }) => durationMs);
}
