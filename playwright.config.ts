import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  PHONE_VIEWPORT,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const SERVER_START_TIMEOUT_MS = 600_000;
const SCREENSHOT_TEST_TIMEOUT_MS = 300_000;
const BENCHMARK_TIMEOUT_MS = 900_000;

// The screens are timed on the jobs that the last `npm run benchmark` generated.
const database = process.env.USE_BENCHMARK_DATABASE
  ? { suffix: 'benchmark', option: '--no-seed' }
  : { suffix: 'e2e', option: '--reset' };

const python = 'poetry -C server run';
const apiCommand = `${python} uvicorn config.asgi:application --port ${API_PORT} --log-level warning`;
const workerCommand = `${python} celery --quiet -A config worker --pool threads --concurrency 2`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'output/playwright',
  // The tests share the server's clock.
  workers: 1,
  forbidOnly: true,
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'ar',
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu'],
      // Without a UTF-8 locale, Chromium names a download with an Arabic name "download".
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: BENCHMARK_TIMEOUT_MS },
    ...['ar', 'en'].map((locale) => ({
      name: locale,
      testMatch: '*.screens.ts',
      timeout: SCREENSHOT_TEST_TIMEOUT_MS,
      use: { locale },
    })),
  ],
  webServer: [
    {
      command: `${python} python manage.py prepare_database ${database.option} && concurrently --raw --kill-others "${apiCommand}" "${workerCommand}"`,
      url: `${API_URL}/health`,
      env: {
        DJANGO_SETTINGS_MODULE: 'dev.settings',
        DATABASE_SUFFIX: database.suffix,
        PUBLIC_URL: API_URL,
        MEDIA_ROOT: 'var/e2e-media',
        DEV_LOG_LEVEL: 'WARNING',
      },
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: `npm run --silent preview:export && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
