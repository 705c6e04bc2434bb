import { expect, type Page, type Route } from '@playwright/test';

import { API_URL } from '@/e2e/support/environment';

type Capture = (page: Page, name: string) => Promise<void>;

const RETRY_DELAY_MS = 1200;
// The session's own requests keep working, so that only the screen's data is missing.
const SESSION_PATH = /^\/(auth\/|me$|devices)/;

export function answerWithError(status: number, code: string) {
  const json = { type: 'client_error', errors: [{ code, detail: '', attr: null, params: {} }] };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return (route: Route) => route.fulfill({ status, json, headers });
}

async function reloadWithReplies(page: Page, handleRequest: (route: Route) => unknown) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route(
    (url) => url.origin === API_URL && !SESSION_PATH.test(url.pathname),
    handleRequest,
  );
  await page.reload();
  await page.locator('#root [role]').filter({ visible: true }).first().waitFor();
}

/**
 * Captures the open route offline, loading and failed, and not found if it shows one object.
 * Call it last in a test: the page has no data afterwards.
 */
export async function captureDataStates(
  page: Page,
  capture: Capture,
  name: string,
  options: { showsOneObject?: boolean } = {},
): Promise<void> {
  await page.context().setOffline(true);
  await capture(page, `${name}-offline`);
  await page.context().setOffline(false);

  await page.addInitScript(() => localStorage.removeItem('query-cache'));
  await reloadWithReplies(page, () => undefined);
  await capture(page, `${name}-loading`);

  await reloadWithReplies(page, answerWithError(500, 'error'));
  await page.waitForTimeout(RETRY_DELAY_MS);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture(page, `${name}-error`);

  if (options.showsOneObject) {
    await reloadWithReplies(page, answerWithError(404, 'not_found'));
    await capture(page, `${name}-not-found`);
  }
}
