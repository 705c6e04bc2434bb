import { useHeaderHeight } from '@react-navigation/elements';
import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChatHeader } from '@/components/chat/chat-header';
import { Composer } from '@/components/chat/composer';
import { EscrowBar } from '@/components/chat/escrow-bar';
import {
  MessageList,
  MessagesSkeleton,
  scrollToLatest,
  type MessageListRef,
} from '@/components/chat/message-list';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, Toolbar } from '@/components/ui/screen';
import { getChatQuery, type Chat } from '@/repositories/chat-repository';

export function ChatScreen({ chatId }: { chatId: string }) {
  const query = useQuery(getChatQuery(chatId));
  return (
    <Screen>
      <QueryView query={query} skeleton={<MessagesSkeleton />}>
        {(chat) => <ChatThread chat={chat} />}
      </QueryView>
    </Screen>
  );
}

function ChatThread({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const listRef: MessageListRef = useRef(null);
  // The view measures itself from below the header. The keyboard covers the home bar's inset.
  const keyboardOffset = useHeaderHeight() - useSafeAreaInsets().bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.thread}
    >
      <Stack.Screen
        options={{
          title: chat.peer.name,
          headerTitleAlign: 'left',
          headerTitle: () => <ChatHeader chat={chat} />,
        }}
      />
      <Toolbar>
        <EscrowBar chat={chat} />
      </Toolbar>
      <MessageList chat={chat} listRef={listRef} />
      <Footer>
        {chat.can_send ? (
          <Composer chatId={chat.id} onSend={() => scrollToLatest(listRef)} />
        ) : (
          <Notice tone="neutral" icon="lock-closed-outline" message={t('chat.thread.closed')} />
        )}
      </Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
});
