import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { startRevocationRetries } from '@/api/session-revocation';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { signInUser } from '@/dev/testing/render';
import { signOut } from '@/repositories/auth-repository';

const EXPECTED_BODY = { refresh: 'refresh-token' };

let stopRetries: () => void;

/** Returns a mock that records each request's body. */
function serveLogout(errorStatus?: number) {
  const recordBody = jest.fn();
  apiServer.use(
    http.post('/auth/logout', async ({ request, response }) => {
      recordBody(await request.json());
      return errorStatus
        ? response.untyped(createErrorResponse(errorStatus, 'error'))
        : response(204).empty();
    }),
  );
  return recordBody;
}

beforeEach(() => {
  signInUser();
  stopRetries = startRevocationRetries();
});

afterEach(() => stopRetries());

it('ends the session of an offline sign-out on reconnection', async () => {
  const recordBody = serveLogout();
  onlineManager.setOnline(false);
  await signOut();

  onlineManager.setOnline(true);

  await waitFor(() => expect(recordBody).toHaveBeenCalledWith(EXPECTED_BODY));
});

it('retries after a server error at the next start', async () => {
  const recordFailedBody = serveLogout(503);
  await signOut();
  await waitFor(() => expect(recordFailedBody).toHaveBeenCalled());
  const recordBody = serveLogout();
  stopRetries();

  stopRetries = startRevocationRetries();

  await waitFor(() => expect(recordBody).toHaveBeenCalledWith(EXPECTED_BODY));
});

it.each([
  ['accepts', undefined],
  ['refuses', 401],
])('erases the token once the server %s it', async (_, errorStatus) => {
  serveLogout(errorStatus);

  await signOut();

  await waitFor(async () =>
    expect(await getAdapters().secretStorage.getItem('session.pendingRevocations')).toBe('[]'),
  );
});
