import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { captureScreen } from '@/e2e/support/capture';
import { advanceServerClock, getServerTime } from '@/e2e/support/dev-server';
import { API_URL, PREVIEW_URL } from '@/e2e/support/environment';
import { createSession, type TestUser } from '@/e2e/support/users';
import { i18n } from '@/i18n';

const CLOCK_OFFSET_KEY = 'e2e.clockOffset';

type Fixtures = {
  /** The app's strings and formatters follow the project's language. */
  t: TFunction;
  /** Opens `path` on a new phone. `null` is a guest; `isFreshInstall` also skips the language. */
  openApp: (
    user: TestUser | null,
    path?: string,
    options?: { isFreshInstall?: boolean },
  ) => Promise<Page>;
  /** Moves the clock of the server and of every open phone, and runs the periodic tasks. */
  advanceClock: (seconds: number) => Promise<void>;
  /** Saves the screen in every variant, and fails on a serious axe finding. */
  capture: (page: Page, name: string) => Promise<void>;
};

async function getClockOffset(): Promise<string> {
  return String((await getServerTime()).getTime() - Date.now());
}

// Runs in the page. Playwright's own clock also replaces timers, which stalls animations.
function shiftPageClock(offsetKey: string) {
  const RealDate = Date;
  const getNow = () => RealDate.now() + Number(localStorage.getItem(offsetKey));
  window.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length ? args : [getNow()], newTarget),
    get: (target, name) => (name === 'now' ? getNow : Reflect.get(target, name)),
  });
}

async function getSessionStorage(user: TestUser) {
  const { access, refresh, user: sessionUser } = await createSession(user.email);
  return {
    'session.tokens': JSON.stringify({ access, refresh }),
    'session.user': JSON.stringify(sessionUser),
  };
}

export const test = baseTest.extend<Fixtures>({
  t: [async ({ locale }, use) => use(await i18n.changeLanguage(locale)), { auto: true }],

  openApp: async ({ browser, locale }, use) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];

    await use(async (user, path = '/', { isFreshInstall } = {}) => {
      const storage = {
        'dev.apiUrl': API_URL,
        [CLOCK_OFFSET_KEY]: await getClockOffset(),
        ...(!isFreshInstall && { locale }),
        ...(user && (await getSessionStorage(user))),
      };
      const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      await context.addInitScript(shiftPageClock, CLOCK_OFFSET_KEY);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      pages.push(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },

  advanceClock: async ({ browser }, use) => {
    await use(async (seconds) => {
      await advanceServerClock(seconds);
      const entry = [CLOCK_OFFSET_KEY, await getClockOffset()] as const;
      for (const page of browser.contexts().flatMap((context) => context.pages())) {
        await page.evaluate(([key, value]) => localStorage.setItem(key, value), entry);
      }
    });
  },

  capture: async ({}, use, { project }) => {
    await use((page, name) => captureScreen(page, project.name, name));
  },
});

export { expect };
