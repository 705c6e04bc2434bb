import { expect, type Page } from '@playwright/test';

import { listSeriousViolations } from '@/e2e/support/accessibility';
import { NARROW_VIEWPORT, PHONE_VIEWPORT } from '@/e2e/support/environment';
import { applyFontScale } from '@/e2e/support/font-scale';

const ANIMATION_DURATION_MS = 600;
const LAYOUT_DURATION_MS = 300;
const LARGE_FONT_SCALE = 2;

// Runs in the page. A sheet is moved by a script, and a toast by a CSS animation.
async function areAnimationsFinished(): Promise<boolean> {
  const getSheetOffsets = () =>
    [...document.querySelectorAll('[role=dialog]')]
      .map((sheet) => sheet.getBoundingClientRect().top)
      .join();

  const initialOffsets = getSheetOffsets();
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const hasFiniteAnimation = document
    .getAnimations()
    .some(
      ({ playState, effect }) =>
        playState === 'running' && effect?.getTiming().iterations !== Infinity,
    );
  return !hasFiniteAnimation && getSheetOffsets() === initialOffsets;
}

/** Saves output/screenshots/<locale>-<variant>/<name>.png for light, dark, narrow and large. */
export async function captureScreen(page: Page, locale: string, name: string): Promise<void> {
  async function waitForLayout(delayMs: number) {
    await page.waitForTimeout(delayMs);
    await expect.poll(() => page.evaluate(areAnimationsFinished)).toBe(true);
  }

  async function saveVariant(variant: string, delayMs: number) {
    await waitForLayout(delayMs);
    await page.screenshot({ path: `output/screenshots/${locale}-${variant}/${name}.png` });
  }

  await saveVariant('light', ANIMATION_DURATION_MS);

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveVariant('dark', LAYOUT_DURATION_MS);

  // Arabic is audited in light and English in dark, which covers each language and each scheme.
  await page.emulateMedia({ colorScheme: locale === 'ar' ? 'light' : 'dark' });
  expect.soft(await listSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  // Chromium drops the scheme's change event if a render reads the scheme before the next frame.
  await waitForLayout(0);

  const resetFontScale = await applyFontScale(page, LARGE_FONT_SCALE);
  await saveVariant('large', LAYOUT_DURATION_MS);
  await resetFontScale();
  // A sheet that is still moving ignores a change of the viewport.
  await waitForLayout(LAYOUT_DURATION_MS);

  await page.setViewportSize(NARROW_VIEWPORT);
  await saveVariant('narrow', LAYOUT_DURATION_MS);
  await page.setViewportSize(PHONE_VIEWPORT);
}
