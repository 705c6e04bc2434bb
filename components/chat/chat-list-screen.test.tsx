import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { clearDrafts, setDraft } from '@/api/drafts';
import { clearOutbox, enqueueMessage } from '@/api/outbox';
import { ChatListScreen } from '@/components/chat/chat-list-screen';
import { apiServer, http } from '@/dev/testing/api-server';
import { CHAT_ID, createChat, createMessage } from '@/dev/testing/chat';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { recordRenderedTexts } from '@/dev/testing/rendered-texts';
import { i18n } from '@/i18n';
import type { Chat } from '@/repositories/chat-repository';

const chat = createChat({ last_message: createMessage(1, { text: 'أهلًا' }), unread_count: 3 });

function renderChats(results: Chat[]) {
  apiServer.use(http.get('/chats', ({ response }) => response(200).json({ next: null, results })));
  renderScreen(<ChatListScreen />);
}

afterEach(() => act(() => Promise.all([clearOutbox(), clearDrafts()])));

it("shows a chat's unread count", async () => {
  renderChats([chat]);

  expect(await screen.findByLabelText(i18n.t('chat.unreadCount', { total: 3 }))).toBeOnTheScreen();
});

it('opens the thread of a pressed row', async () => {
  renderChats([chat]);

  fireEvent.press(await screen.findByText('أهلًا'));

  expect(getCurrentHref()).toBe(`/chats/${CHAT_ID}`);
});

it('previews an unsent message in place of the last one', async () => {
  enqueueMessage(CHAT_ID, { text: 'سأتصل بك' });

  renderChats([chat]);

  expect(await screen.findByText('سأتصل بك')).toBeOnTheScreen();
  expect(screen.getByLabelText(i18n.t('chat.status.queued'))).toBeOnTheScreen();
});

it('previews the draft after a return from its thread', async () => {
  renderChats([{ ...chat, unread_count: 0 }]);
  fireEvent.press(await screen.findByText('أهلًا'));
  act(() => setDraft(CHAT_ID, 'سأتصل بك'));

  act(() => router.back());

  expect(screen.getByText('سأتصل بك')).toBeOnTheScreen();
  expect(screen.getByText(i18n.t('chat.list.draft'))).toBeOnTheScreen();
});

it('previews an unread message in place of the draft', async () => {
  setDraft(CHAT_ID, 'سأتصل بك');

  renderChats([chat]);

  expect(await screen.findByText('أهلًا')).toBeOnTheScreen();
});

it('does not re-render on a keystroke in the open thread', async () => {
  renderChats([{ ...chat, unread_count: 0 }]);
  fireEvent.press(await screen.findByText('أهلًا'));
  const getRenderedTexts = recordRenderedTexts();

  act(() => setDraft(CHAT_ID, 'س'));

  expect(getRenderedTexts()).toEqual([]);
});

it("writes an event's preview in the app's direction, not its title's", async () => {
  await i18n.changeLanguage('en');
  const event = { kind: 'submitted', title: 'الشعار', amount: null, currency: 'SAR' } as const;

  renderChats([createChat({ last_message: createMessage(1, { sender_id: null, event }) })]);

  expect(await screen.findByText(/submitted/)).toHaveStyle({ writingDirection: 'ltr' });
});

it('leads a freelancer without chats to the job feed', async () => {
  renderChats([]);

  fireEvent.press(await screen.findByText(i18n.t('chat.list.emptyAction.freelancer')));

  expect(getCurrentHref()).toBe('/jobs');
});
