import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError, createErrorDetail, createTransportError } from '@/api/errors';
import {
  clearOutbox,
  enqueueMessage,
  MAX_UPLOAD_ATTEMPT_COUNT,
  outboxStore,
  removeEntry,
  retryEntry,
  startOutbox,
} from '@/api/outbox';
import { isSocketReadyStore, startSocket } from '@/api/socket';
import { REQUEST_TIMEOUT_MS } from '@/api/transport';
import { CHAT_ID, createMessage } from '@/dev/testing/chat';
import { createPickedFile } from '@/dev/testing/files';
import { signInUser } from '@/dev/testing/render';
import { getLastSocket, installFakeSocket } from '@/dev/testing/socket';

const FIRST_RETRY_DELAY_MS = 1000;

const uploadFile = jest.fn();
let stopOutbox: () => void;
let stopSocket: () => void;

async function restartOutbox(userId = 'user-1') {
  stopOutbox?.();
  stopOutbox = startOutbox(userId, uploadFile);
  await jest.advanceTimersByTimeAsync(0);
}

function enqueueTexts(...texts: string[]) {
  texts.forEach((text) => enqueueMessage(CHAT_ID, { text }));
}

function getSentTexts(): string[] {
  return getLastSocket()
    .getSentMessages()
    .map(({ text }) => text);
}

function getLastClientId(): string {
  return getLastSocket().getSentMessages().at(-1)?.client_id ?? '';
}

function acknowledgeMessage() {
  const data = createMessage(1, { client_id: getLastClientId() });
  return getLastSocket().emitFrame({ event: 'message.ack', data });
}

function refuseMessage(code: string, isRetryable: boolean) {
  const data = { code, client_id: getLastClientId(), is_retryable: isRetryable };
  return getLastSocket().emitFrame({ event: 'error', data });
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  uploadFile.mockReset().mockResolvedValue({ id: 'file-1' });
  installFakeSocket();
  signInUser();
  stopSocket = startSocket();
  await restartOutbox();
});

afterEach(() => {
  stopOutbox();
  stopSocket();
});

describe('before the socket is ready', () => {
  it('sends the queue in order after a restart', async () => {
    enqueueTexts('first', 'second');

    await restartOutbox();
    await getLastSocket().acceptSession();
    await acknowledgeMessage();

    expect(getSentTexts()).toEqual(['first', 'second']);
  });

  it("erases the previous user's queue", async () => {
    enqueueTexts('private');

    await restartOutbox('user-2');

    expect(outboxStore.getState()).toEqual([]);
    expect(await AsyncStorage.getItem('outbox')).not.toContain('private');
  });

  it('restores nothing after it is cleared', async () => {
    enqueueTexts('first');

    await clearOutbox();
    await restartOutbox();

    expect(outboxStore.getState()).toEqual([]);
  });
});

describe('with a ready socket', () => {
  beforeEach(() => getLastSocket().acceptSession());

  it('holds a message until the previous one is acknowledged', () => {
    enqueueTexts('first', 'second');

    expect(getSentTexts()).toEqual(['first']);
  });

  it('removes an acknowledged message', async () => {
    enqueueTexts('first');

    await acknowledgeMessage();

    expect(outboxStore.getState()).toEqual([]);
  });

  it('resends with the same client id after a reconnect', async () => {
    enqueueTexts('first');
    const messages = getLastSocket().getSentMessages();

    await getLastSocket().emitClose();
    jest.advanceTimersToNextTimer();
    await getLastSocket().acceptSession();

    expect(getLastSocket().getSentMessages()).toEqual(messages);
  });

  it('drops the connection when no acknowledgement arrives', async () => {
    enqueueTexts('first');

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(isSocketReadyStore.getState()).toBe(false);
  });

  it('repeats a message after a retryable error, ahead of later ones', async () => {
    enqueueTexts('first', 'second');

    await refuseMessage('error', true);
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    expect(getSentTexts()).toEqual(['first', 'first']);
  });

  it('marks a message as failed after a final error, and continues', async () => {
    enqueueTexts('first', 'second');

    await refuseMessage('max_length', false);

    expect(outboxStore.getState()[0]?.failure?.code).toBe('max_length');
    expect(getSentTexts()).toEqual(['first', 'second']);
  });

  it('sends a failed message again when the user retries', async () => {
    enqueueTexts('first');
    await refuseMessage('chat_closed', false);

    retryEntry(getLastClientId());

    expect(getSentTexts()).toEqual(['first', 'first']);
  });

  it('uploads a file once, however often its message is sent', async () => {
    enqueueMessage(CHAT_ID, { file: createPickedFile() });
    await jest.advanceTimersByTimeAsync(0);

    await refuseMessage('error', true);
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    expect(uploadFile).toHaveBeenCalledTimes(1);
    expect(getLastSocket().getSentMessages()).toMatchObject(Array(2).fill({ file_id: 'file-1' }));
  });

  it.each([
    ['a refusal', new ApiError(413, [createErrorDetail('file_too_large')]), 1],
    ['network errors', createTransportError('network_unreachable'), MAX_UPLOAD_ATTEMPT_COUNT],
  ])('marks an upload as failed after %s', async (_, error, expectedAttemptCount) => {
    uploadFile.mockRejectedValue(error);

    enqueueMessage(CHAT_ID, { file: createPickedFile() });
    await jest.advanceTimersByTimeAsync(20_000);

    expect(uploadFile).toHaveBeenCalledTimes(expectedAttemptCount);
    expect(outboxStore.getState()[0]?.failure?.code).toBe(error.code);
  });

  describe('during an upload', () => {
    beforeEach(() => {
      uploadFile.mockImplementation(
        (_, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)),
      );
      enqueueMessage(CHAT_ID, { file: createPickedFile() });
      enqueueTexts('after the file');
    });

    it('holds only the messages of the same chat', () => {
      enqueueMessage('chat-2', { text: 'other chat' });

      expect(getSentTexts()).toEqual(['other chat']);
    });

    it('continues when the user cancels it', async () => {
      removeEntry(outboxStore.getState()[0]?.clientId ?? '');
      await jest.advanceTimersByTimeAsync(0);

      expect(getSentTexts()).toEqual(['after the file']);
    });
  });
});
