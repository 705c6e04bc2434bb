import { randomUUID } from 'node:crypto';
import createClient from 'openapi-fetch';

import type { paths } from '@/api/schema';
import { waitForCode } from '@/e2e/support/accounts';
import { API_URL } from '@/e2e/support/environment';

export const TEST_PASSWORD = 'mithaq-dev-2027';

export const guestApi = createClient<paths>({ baseUrl: API_URL });

export async function unwrapReply<Data>(
  pendingReply: Promise<{ data?: Data; error?: unknown; response: Response }>,
) {
  const { data, error, response } = await pendingReply;
  if (!response.ok)
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  return data as Data;
}

export function createSession(email: string) {
  return unwrapReply(guestApi.POST('/auth/login', { body: { email, password: TEST_PASSWORD } }));
}

export function createIdempotencyHeader() {
  return { 'Idempotency-Key': randomUUID() };
}

/** A user with a typed API client, which signs in again when the clock outruns its token. */
export async function signInUser(email: string) {
  let session = await createSession(email);

  function sendRequest(request: Request) {
    const authorizedRequest = request.clone();
    authorizedRequest.headers.set('Authorization', `Bearer ${session.access}`);
    return fetch(authorizedRequest);
  }

  async function sendWithFreshToken(request: Request) {
    const response = await sendRequest(request);
    if (response.status !== 401) return response;
    session = await createSession(email);
    return sendRequest(request);
  }

  const api = createClient<paths>({ baseUrl: API_URL, fetch: sendWithFreshToken });
  return { id: session.user.id, name: session.user.name, email, api };
}

export type TestUser = Awaited<ReturnType<typeof signInUser>>;

const DEFAULT_NAMES = { employer: 'مقهى نجد', freelancer: 'سلمى عادل' };

type Role = keyof typeof DEFAULT_NAMES;

export async function registerUnverifiedUser(role: Role, name = DEFAULT_NAMES[role]) {
  const email = `${role}-${randomUUID()}@example.com`;
  const body = {
    name,
    email,
    password: TEST_PASSWORD,
    country: 'SA',
    accepts_terms: true,
  } as const;
  await unwrapReply(guestApi.POST('/auth/register', { body }));
  const user = await signInUser(email);
  await unwrapReply(user.api.PATCH('/me', { body: { active_role: role } }));
  return user;
}

/** A new user with a verified email. The outbox already holds the email with that code. */
export async function registerUser(role: Role, name?: string) {
  const user = await registerUnverifiedUser(role, name);
  const body = { code: await waitForCode('email', user.email) };
  await unwrapReply(user.api.POST('/me/email-verification/verify', { body }));
  return user;
}
