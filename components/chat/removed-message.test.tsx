import { act, screen } from '@testing-library/react-native';

import { invalidateResources } from '@/api/query-client';
import { ChatScreen } from '@/components/chat/chat-screen';
import { apiServer, http } from '@/dev/testing/api-server';
import { CHAT_ID, createChat, createMessage, serveHistory } from '@/dev/testing/chat';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

function serveChat(revision: number, text: string) {
  apiServer.use(
    http.get('/chats/{id}', ({ response }) => response(200).json(createChat({ revision }))),
  );
  serveHistory([createMessage(1, { text })]);
}

it("replaces a cached message when the chat's revision rises", async () => {
  serveChat(0, 'رسالة مسيئة');
  renderScreen(<ChatScreen chatId={CHAT_ID} />);
  await screen.findByText('رسالة مسيئة');

  serveChat(1, '');
  await act(() => invalidateResources(['chats']));

  expect(await screen.findByText(i18n.t('chat.thread.removedContent'))).toBeOnTheScreen();
});
