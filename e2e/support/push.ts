import type { Page } from '@playwright/test';

import type { PushPermission } from '@/adapters/push';
import { waitForSentMessage } from '@/e2e/support/dev-server';
import type { TestUser } from '@/e2e/support/users';

/** Restarts the app on a phone whose system has this answer stored. */
export async function restartWithPushPermission(page: Page, permission: PushPermission) {
  await page.evaluate((value) => localStorage.setItem('dev.pushPermission', value), permission);
  await page.reload();
}

/** Restarts the app, and waits until the server knows this phone's push token. */
export async function waitForPushRegistration(page: Page): Promise<void> {
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/devices') && response.ok()),
    page.reload(),
  ]);
}

export function waitForMessage(channel: 'email' | 'push', user: TestUser, bodyText = '') {
  return waitForSentMessage(channel, user.email, ({ body }) => body.includes(bodyText));
}
