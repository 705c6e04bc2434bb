import createClient from 'openapi-fetch';

import { ApiError } from '@/api/errors';
import type { paths } from '@/api/schema';
import { clearSession, saveSession, sessionStore } from '@/api/session';
import { ApiRequest, sendRequest, unwrapReply } from '@/api/transport';

export const anonymousApi = createClient<paths>({ Request: ApiRequest, fetch: sendRequest });

let pendingRefresh: Promise<void> | null = null;

async function rotateTokens(refresh: string): Promise<void> {
  try {
    const tokens = await unwrapReply(anonymousApi.POST('/auth/refresh', { body: { refresh } }));
    const session = sessionStore.getState();
    if (session?.refresh === refresh) await saveSession({ ...session, ...tokens });
  } catch (error) {
    // Only a refusal ends the session; a weak network does not.
    if (!(error instanceof ApiError && error.status === 401)) throw error;
    if (sessionStore.getState()?.refresh === refresh) await clearSession();
  }
}

/**
 * Returns an access token to use in place of `rejectedToken`, or null when the session has ended.
 * Concurrent callers share one refresh.
 */
export async function renewAccessToken(rejectedToken: string): Promise<string | null> {
  const session = sessionStore.getState();
  if (session?.access === rejectedToken) {
    pendingRefresh ??= rotateTokens(session.refresh).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  }
  return sessionStore.getState()?.access ?? null;
}

export type RequestHeaders = Record<string, string>;

export function createAuthorizationHeaders(token: string | undefined): RequestHeaders {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Calls `send` with the session's headers, and once more with a renewed token after a 401. */
export async function sendWithSession<Reply extends { status: number }>(
  send: (headers: RequestHeaders) => Promise<Reply>,
): Promise<Reply> {
  const session = sessionStore.getState();
  const reply = await send(createAuthorizationHeaders(session?.access));
  if (reply.status !== 401 || !session) return reply;

  const renewedToken = await renewAccessToken(session.access);
  const isSameUser = sessionStore.getState()?.user.id === session.user.id;
  return renewedToken && isSameUser ? send(createAuthorizationHeaders(renewedToken)) : reply;
}

function sendAuthorizedRequest(request: Request): Promise<Response> {
  return sendWithSession((headers) => {
    // A request's body can be read once, and a 401 sends it twice.
    const clonedRequest = request.clone();
    Object.entries(headers).forEach(([name, value]) => clonedRequest.headers.set(name, value));
    return sendRequest(clonedRequest);
  });
}

export const api = createClient<paths>({ Request: ApiRequest, fetch: sendAuthorizedRequest });
