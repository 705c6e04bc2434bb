import { HttpResponse } from 'msw';

import { api } from '@/api/client';
import { sessionStore } from '@/api/session';
import { REQUEST_TIMEOUT_MS, unwrapReply } from '@/api/transport';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { signInUser } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';

const RENEWED_TOKENS = { access: 'renewed-access', refresh: 'renewed-refresh' };

function fetchCurrentUser() {
  return unwrapReply(api.GET('/me'));
}

function serveRefresh(createResponse: () => Response) {
  const handleRefresh = jest.fn(createResponse);
  apiServer.use(http.post('/auth/refresh', handleRefresh));
  return handleRefresh;
}

beforeEach(() => {
  signInUser();
  apiServer.use(
    http.get('/me', ({ request }) =>
      request.headers.get('Authorization') === `Bearer ${RENEWED_TOKENS.access}`
        ? HttpResponse.json(createUser())
        : createErrorResponse(401, 'token_not_valid'),
    ),
  );
});

it('repeats a request with the renewed token', async () => {
  serveRefresh(() => HttpResponse.json(RENEWED_TOKENS));

  await expect(fetchCurrentUser()).resolves.toEqual(createUser());
});

it('shares one refresh between concurrent requests', async () => {
  const handleRefresh = serveRefresh(() => HttpResponse.json(RENEWED_TOKENS));

  await Promise.all([fetchCurrentUser(), fetchCurrentUser(), fetchCurrentUser()]);

  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it('ends the session when the refresh is refused', async () => {
  serveRefresh(() => createErrorResponse(401, 'token_not_valid'));

  await expect(fetchCurrentUser()).rejects.toMatchObject({ status: 401 });

  expect(sessionStore.getState()).toBeNull();
});

it('keeps the session when the refresh is unreachable', async () => {
  serveRefresh(() => HttpResponse.error());

  await expect(fetchCurrentUser()).rejects.toMatchObject({ code: 'network_unreachable' });

  expect(sessionStore.getState()).not.toBeNull();
});

it("reads a proxy's error page as a server error", async () => {
  apiServer.use(http.get('/me', () => HttpResponse.html('<h1>Bad Gateway</h1>', { status: 502 })));

  await expect(fetchCurrentUser()).rejects.toMatchObject({ status: 502, code: 'error' });
});

it('times out after 15 seconds', async () => {
  jest.useFakeTimers();
  // msw answers an aborted request with a 500, where a real fetch rejects.
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementationOnce(
      (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );

  const outcome = fetchCurrentUser().catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'request_timeout' });
});
