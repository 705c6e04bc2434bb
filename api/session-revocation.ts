import { onlineManager } from '@tanstack/react-query';

import { getAdapters } from '@/adapters/registry';
import { anonymousApi } from '@/api/client';
import { isRetryableError } from '@/api/errors';
import { unwrapReply } from '@/api/transport';

const PENDING_TOKENS_KEY = 'session.pendingRevocations';

async function readPendingTokens(): Promise<string[]> {
  return JSON.parse((await getAdapters().secretStorage.getItem(PENDING_TOKENS_KEY)) ?? '[]');
}

function writePendingTokens(tokens: string[]): Promise<void> {
  return getAdapters().secretStorage.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens));
}

async function sendRevocation(refresh: string): Promise<void> {
  try {
    await unwrapReply(anonymousApi.POST('/auth/logout', { body: { refresh } }));
  } catch (error) {
    if (isRetryableError(error)) return;
  }
  await writePendingTokens((await readPendingTokens()).filter((token) => token !== refresh));
}

async function sendPendingRevocations(): Promise<void> {
  if (!onlineManager.isOnline()) return;
  for (const refresh of await readPendingTokens()) await sendRevocation(refresh);
}

function flushRevocations(): void {
  sendPendingRevocations().catch(getAdapters().crashReporter.reportError);
}

/** Keeps `refresh` until the server has ended its session, which also stops the phone's pushes. */
export async function queueRevocation(refresh: string): Promise<void> {
  await writePendingTokens([...(await readPendingTokens()), refresh]);
  flushRevocations();
}

/** Retries now and on each reconnection, until the returned function is called. */
export function startRevocationRetries(): () => void {
  flushRevocations();
  return onlineManager.subscribe(flushRevocations);
}
