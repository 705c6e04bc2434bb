import { expect, type Page } from '@playwright/test';

import { PREVIEW_URL } from '@/e2e/support/environment';

export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The cache is saved at most once a second. */
export async function waitUntilStored(page: Page, text: string): Promise<void> {
  await expect.poll(() => readDeviceStorage(page)).toContain(text);
}

/** Starts the app again at `path` without a network. Only its own files load, as on a phone. */
export async function restartOffline(page: Page, path: string): Promise<void> {
  const context = page.context();
  await context.route(`${PREVIEW_URL}/**`, async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  // Chromium treats a fulfilled page as public, and would refuse its later requests to loopback.
  await context.grantPermissions(['local-network-access']);
  await context.setOffline(true);
  await page.goto(path);
}
