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

function sendWithToken(request: Request, token: string): Promise<Response> {
  const authorizedRequest = request.clone();
  authorizedRequest.headers.set('Authorization', `Bearer ${token}`);
  return sendRequest(authorizedRequest);
}

async function sendWithSession(request: Request): Promise<Response> {
  const session = sessionStore.getState();
  if (!session) return sendRequest(request);

  const response = await sendWithToken(request, session.access);
  if (response.status !== 401) return response;

  const renewedToken = await renewAccessToken(session.access);
  const isSameUser = sessionStore.getState()?.user.id === session.user.id;
  return renewedToken && isSameUser ? sendWithToken(request, renewedToken) : response;
}

export const api = createClient<paths>({ Request: ApiRequest, fetch: sendWithSession });
