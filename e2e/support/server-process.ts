import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

import { API_PORT } from '@/e2e/support/environment';

const PORT = String(Number(API_PORT) + 2);
const START_TIMEOUT_MS = 60_000;

export const SECOND_API_URL = `http://127.0.0.1:${PORT}`;

/** Starts a second API process on the tests' database. Returns the function that kills it. */
export async function startSecondServer(): Promise<() => Promise<void>> {
  const python = execFileSync('poetry', ['-C', 'server', 'env', 'info', '--executable']);
  const server = spawn(
    python.toString().trim(),
    ['-m', 'uvicorn', 'config.asgi:application', '--port', PORT, '--log-level', 'warning'],
    {
      cwd: 'server',
      stdio: 'inherit',
      env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings', DATABASE_SUFFIX: 'e2e' },
    },
  );
  const exit = once(server, 'exit');

  async function killServer() {
    server.kill('SIGKILL');
    await exit;
  }

  try {
    await expect(() => fetch(`${SECOND_API_URL}/health`)).toPass({ timeout: START_TIMEOUT_MS });
  } catch (error) {
    await killServer();
    throw error;
  }
  return killServer;
}
