import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enqueueMessage, outboxStore, uploadProgressStore } from '@/api/outbox';
import { ChatScreen } from '@/components/chat/chat-screen';
import { MAX_MESSAGE_LENGTH } from '@/constants/chat';
import { BYTES_PER_MEGABYTE, MAX_UPLOAD_MEGABYTES } from '@/constants/files';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { CHAT_ID, createChat, createMessage, serveHistory } from '@/dev/testing/chat';
import { createPickedFile } from '@/dev/testing/files';
import { getCurrentHref, renderScreen, signInUser } from '@/dev/testing/render';
import { recordRenderedTexts } from '@/dev/testing/rendered-texts';
import { getLastSocket, installFakeSocket } from '@/dev/testing/socket';
import { i18n } from '@/i18n';
import type { Chat } from '@/repositories/chat-repository';
import { startLiveUpdates } from '@/repositories/live-updates';
import type { Message } from '@/repositories/message-repository';

const OWN_MESSAGE = { sender_id: 'user-1' };

let stopLiveUpdates: () => void;

async function renderThread(messages: Message[] = [], chat: Partial<Chat> = {}) {
  apiServer.use(http.get('/chats/{id}', ({ response }) => response(200).json(createChat(chat))));
  serveHistory(messages);
  renderScreen(<ChatScreen chatId={CHAT_ID} />);
  await screen.findByText(createChat().job_title);
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
}

function typeDraft(text: string) {
  fireEvent.changeText(screen.getByLabelText(i18n.t('chat.composer.placeholder')), text);
}

function getSendButton() {
  return screen.getByRole('button', { name: i18n.t('chat.composer.send') });
}

function sendText(text: string) {
  typeDraft(text);
  fireEvent.press(getSendButton());
}

function getSentClientId(): string {
  return getLastSocket().getSentMessages()[0]?.client_id ?? '';
}

async function sendRefusedText(text: string) {
  await getLastSocket().acceptSession();
  await renderThread();
  sendText(text);
  const data = { code: 'chat_closed', client_id: getSentClientId(), is_retryable: false };
  await getLastSocket().emitFrame({ event: 'error', data });
}

function getReadMarks() {
  return getLastSocket().sentFrames.filter(({ event }) => event === 'message.read');
}

beforeEach(() => {
  focusManager.setFocused(true);
  installFakeSocket();
  stopLiveUpdates = startLiveUpdates(signInUser().id);
});

afterEach(() => {
  act(() => stopLiveUpdates());
  jest.restoreAllMocks();
});

it('marks own messages as read up to the peer’s read mark, and as sent after it', async () => {
  const messages = [1, 2, 3].map((seq) => createMessage(seq, OWN_MESSAGE));

  await renderThread(messages, { peer_read_seq: 2 });

  expect(screen.getAllByLabelText(i18n.t('chat.status.read'))).toHaveLength(2);
  expect(screen.getAllByLabelText(i18n.t('chat.status.sent'))).toHaveLength(1);
});

it('shows one separator per day', async () => {
  const yesterday = new Date(Date.now() - 24 * 60 * 60 * 1000).toISOString();

  await renderThread([
    createMessage(1, { created_at: yesterday }),
    createMessage(2),
    createMessage(3),
  ]);

  expect(screen.getAllByText(i18n.t('common.time.yesterday'))).toHaveLength(1);
  expect(screen.getAllByText(i18n.t('common.time.today'))).toHaveLength(1);
});

it.each([
  ['الشعار', /مُوّلت مرحلة «.الشعار.» · .300/],
  ['', /أُودع مبلغ في الضمان · .300/],
])('describes a funding event with title "%s"', async (title, expectedText) => {
  const event = { kind: 'funded', title, amount: '300.00', currency: 'SAR' } as const;

  await renderThread([createMessage(1, { sender_id: null, text: '', event })]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows a message as queued while the socket is down', async () => {
  await renderThread();

  sendText('مرحبًا');

  expect(screen.getByLabelText(i18n.t('chat.status.queued'))).toBeOnTheScreen();
});

it('shows a message once when it arrives before its acknowledgement', async () => {
  await getLastSocket().acceptSession();
  await renderThread();
  sendText('مرحبًا');
  const data = createMessage(1, { ...OWN_MESSAGE, client_id: getSentClientId(), text: 'مرحبًا' });

  await getLastSocket().emitFrame({ event: 'message.new', data });

  await screen.findByLabelText(i18n.t('chat.status.sent'));
  expect(screen.getAllByText('مرحبًا')).toHaveLength(1);
});

it('explains a failed message', async () => {
  await sendRefusedText('مرحبًا');

  expect(screen.getByText(i18n.t('chat.errors.chat_closed'))).toBeOnTheScreen();
});

it('deletes a failed message on request', async () => {
  await sendRefusedText('مرحبًا');

  fireEvent.press(screen.getByRole('button', { name: i18n.t('chat.discard') }));

  expect(screen.queryByText('مرحبًا')).toBeNull();
});

it('offers no retry for a file over the size limit', async () => {
  await getLastSocket().acceptSession();
  await renderThread();
  const size = MAX_UPLOAD_MEGABYTES * BYTES_PER_MEGABYTE + 1;

  act(() => enqueueMessage(CHAT_ID, { file: { ...createPickedFile(), size } }));

  await screen.findByRole('button', { name: i18n.t('chat.discard') });
  expect(screen.queryByRole('button', { name: i18n.t('common.actions.retry') })).toBeNull();
});

it("shows an upload's progress", async () => {
  await renderThread();
  act(() => enqueueMessage(CHAT_ID, { file: createPickedFile() }));

  act(() => uploadProgressStore.setState({ [outboxStore.getState()[0]?.clientId ?? '']: 0.4 }));

  expect(screen.getByLabelText(i18n.t('files.uploading', { percent: 40 }))).toBeOnTheScreen();
});

it('sends a read mark only once the app is in the foreground', async () => {
  await getLastSocket().acceptSession();
  focusManager.setFocused(false);
  await renderThread([createMessage(1)]);
  expect(getReadMarks()).toEqual([]);

  await act(async () => focusManager.setFocused(true));

  expect(getReadMarks()).toMatchObject([{ data: { chat_id: CHAT_ID, seq: 1 } }]);
});

it.each([
  ['blank', ' \n ', true],
  ['over the limit', 'ا'.repeat(MAX_MESSAGE_LENGTH + 1), true],
  ['emoji at the limit', '🌷'.repeat(MAX_MESSAGE_LENGTH), false],
])('validates a draft that is %s', async (_, text, isDisabled) => {
  await renderThread();

  typeDraft(text);

  expect(getSendButton().props.accessibilityState.disabled).toBe(isDisabled);
});

it('keeps the draft when the thread is opened again', async () => {
  await renderThread();
  typeDraft('مسودة');
  screen.unmount();

  await renderThread();

  expect(screen.getByDisplayValue('مسودة')).toBeOnTheScreen();
});

it('clears the draft when it is sent', async () => {
  await renderThread();

  sendText('مرحبًا');

  expect(screen.queryByDisplayValue('مرحبًا')).toBeNull();
});

it('re-renders only the composer on a keystroke', async () => {
  await renderThread([createMessage(1)]);
  const getRenderedTexts = recordRenderedTexts();

  typeDraft('م');

  expect(screen.getByDisplayValue('م')).toBeOnTheScreen();
  expect(getRenderedTexts()).toEqual([]);
});

it.each([
  [
    { contract_id: 'contract-1', escrow_amount: '3000.00' },
    /3,000.* في الضمان/,
    '/contracts/contract-1',
  ],
  [{}, /تفاصيل العرض/, '/proposals/proposal-1'],
])('opens the subject of %j from the bar', async (chat, label, expectedHref) => {
  await renderThread([], chat);

  fireEvent.press(screen.getByText(label));

  expect(getCurrentHref()).toBe(expectedHref);
});

it('replaces the composer with a notice in a closed chat', async () => {
  await renderThread([], { can_send: false });

  expect(screen.getByText(i18n.t('chat.thread.closed'))).toBeOnTheScreen();
  expect(screen.queryByLabelText(i18n.t('chat.composer.placeholder'))).toBeNull();
});

it("shows the not-found state for another user's chat", async () => {
  apiServer.use(
    http.get('/chats/{id}', ({ response }) =>
      response.untyped(createErrorResponse(404, 'not_found')),
    ),
  );

  renderScreen(<ChatScreen chatId={CHAT_ID} />);

  expect(await screen.findByText(i18n.t('common.states.notFoundTitle'))).toBeOnTheScreen();
});
