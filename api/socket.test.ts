import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import {
  HEARTBEAT_INTERVAL_MS,
  isSocketReadyStore,
  startSocket,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@/api/socket';
import { REQUEST_TIMEOUT_MS } from '@/api/transport';
import { apiServer, http } from '@/dev/testing/api-server';
import { signInUser } from '@/dev/testing/render';
import { FakeSocket, getLastSocket, installFakeSocket } from '@/dev/testing/socket';

let stopSocket: () => void;

function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

async function measureReconnectDelay(): Promise<number> {
  await getLastSocket().emitClose();
  const closeTime = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  installFakeSocket();
  signInUser();
  stopSocket = startSocket();
  await getLastSocket().acceptSession();
});

afterEach(() => {
  stopSocket();
  jest.restoreAllMocks();
});

it('sends the token in the first frame, not in the URL', () => {
  expect(getLastSocket()).toMatchObject({
    url: 'ws://api.test/socket',
    sentFrames: [{ event: 'session.start', data: { token: 'access-token' } }],
  });
});

it('doubles the reconnect delay up to a limit', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const delays = [];

  for (let attempt = 0; attempt < 7; attempt++) delays.push(await measureReconnectDelay());

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it('resets the reconnect delay once a session is ready', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  await measureReconnectDelay();
  await getLastSocket().acceptSession();

  expect(await measureReconnectDelay()).toBe(500);
});

it('drops a connection that does not answer a heartbeat', () => {
  const socket = getLastSocket();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS);

  expect(socket.isClosed).toBe(true);
});

it('keeps a connection that answers a heartbeat', async () => {
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  await getLastSocket().emitFrame({ event: 'pong', data: {} });
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(isSocketReadyStore.getState()).toBe(true);
});

it('makes no attempt while offline, and connects when the network returns', () => {
  onlineManager.setOnline(false);
  jest.advanceTimersByTime(60_000);

  onlineManager.setOnline(true);

  expect(FakeSocket.instances).toHaveLength(2);
});

it('skips the reconnect delay on returning to the foreground', async () => {
  await getLastSocket().emitClose();

  returnToForeground();

  expect(FakeSocket.instances).toHaveLength(2);
});

it('probes an open connection on returning to the foreground', () => {
  returnToForeground();

  expect(getLastSocket().sentFrames.at(-1)?.event).toBe('ping');
});

it('reconnects with a renewed token after the server refuses the old one', async () => {
  jest.useRealTimers();
  const tokens = { access: 'renewed-token', refresh: 'next-refresh-token' };
  apiServer.use(http.post('/auth/refresh', ({ response }) => response(200).json(tokens)));

  await getLastSocket().emitClose(UNAUTHENTICATED_CLOSE_CODE);
  await waitFor(() => expect(FakeSocket.instances).toHaveLength(2));
  await getLastSocket().acceptSession();

  expect(getLastSocket().sentFrames[0]?.data).toEqual({ token: 'renewed-token' });
});

it('does not reconnect after it is stopped', async () => {
  await getLastSocket().emitClose();

  stopSocket();
  jest.advanceTimersByTime(60_000);

  expect(FakeSocket.instances).toHaveLength(1);
});
