import { queryClient } from '@/api/query-client';
import { CHAT_ID, createMessage } from '@/dev/testing/chat';
import { signInUser } from '@/dev/testing/render';
import { getLastSocket, installFakeSocket } from '@/dev/testing/socket';
import { startLiveUpdates } from '@/repositories/live-updates';
import {
  reportTyping,
  reportTypingStop,
  TYPING_EXPIRY_MS,
  TYPING_REPEAT_INTERVAL_MS,
  typingChatIdsStore,
} from '@/repositories/typing-repository';

let stopLiveUpdates: () => void;

function getInvalidatedResources(): unknown[] {
  const queries = queryClient.getQueryCache().getAll();
  return queries.filter(({ state }) => state.isInvalidated).map(({ queryKey }) => queryKey[0]);
}

function emitPeerTyping() {
  return getLastSocket().emitFrame({ event: 'typing.start', data: { chat_id: CHAT_ID } });
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  installFakeSocket();
  stopLiveUpdates = startLiveUpdates(signInUser().id);
  await getLastSocket().acceptSession();
  queryClient.setQueryData(['contracts', 'contract-1'], {});
  queryClient.setQueryData(['wallet'], {});
});

afterEach(() => stopLiveUpdates());

it('invalidates only the queries of a changed resource', async () => {
  await getLastSocket().emitFrame({
    event: 'resource.changed',
    data: { resources: ['contracts'] },
  });

  expect(getInvalidatedResources()).toEqual(['contracts']);
});

it('invalidates every query after a reconnect', async () => {
  await getLastSocket().emitClose();
  jest.advanceTimersToNextTimer();

  await getLastSocket().acceptSession();

  expect(getInvalidatedResources()).toEqual(['contracts', 'wallet']);
});

it("expires the peer's typing without a stop frame", async () => {
  await emitPeerTyping();
  expect(typingChatIdsStore.getState().has(CHAT_ID)).toBe(true);

  jest.advanceTimersByTime(TYPING_EXPIRY_MS);

  expect(typingChatIdsStore.getState().has(CHAT_ID)).toBe(false);
});

it("ends the peer's typing when their message arrives", async () => {
  await emitPeerTyping();

  await getLastSocket().emitFrame({ event: 'message.new', data: createMessage(1) });

  expect(typingChatIdsStore.getState().has(CHAT_ID)).toBe(false);
});

it('reports typing once per interval', () => {
  reportTyping(CHAT_ID);
  reportTyping(CHAT_ID);
  jest.advanceTimersByTime(TYPING_REPEAT_INTERVAL_MS);
  reportTyping(CHAT_ID);
  reportTypingStop(CHAT_ID);

  const events = getLastSocket().sentFrames.map(({ event }) => event);
  expect(events).toEqual(['session.start', 'typing.start', 'typing.start', 'typing.stop']);
});
