import { useHeaderHeight } from '@react-navigation/elements';
import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChatFooter } from '@/components/chat/chat-footer';
import { ChatHeader } from '@/components/chat/chat-header';
import { ThreadSkeleton } from '@/components/chat/chat-skeletons';
import { EscrowBar } from '@/components/chat/escrow-bar';
import { MessageList, scrollToLatest, type MessageListRef } from '@/components/chat/message-list';
import { openReport } from '@/components/moderation/open-report';
import { SafetyMenu } from '@/components/moderation/safety-menu';
import type { MenuItem } from '@/components/ui/overflow-menu';
import { QueryView } from '@/components/ui/query-view';
import { Screen, Toolbar } from '@/components/ui/screen';
import { useDisclosure } from '@/hooks/use-disclosure';
import { getChatQuery, type Chat } from '@/repositories/chat-repository';

export function ChatScreen({ chatId }: { chatId: string }) {
  const query = useQuery(getChatQuery(chatId));
  return (
    <Screen>
      <QueryView query={query} skeleton={<ThreadSkeleton />}>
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
  const reportSelection = useDisclosure();
  const reportMessageItem: MenuItem = {
    title: t('moderation.report.titles.message'),
    icon: 'chatbubble-outline',
    tone: 'warning',
    onPress: reportSelection.open,
  };

  function reportMessage(messageId: string) {
    reportSelection.close();
    openReport({ kind: 'message', id: messageId });
  }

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
          headerRight: () => (
            <SafetyMenu
              subject={{ kind: 'profile', id: chat.peer.id }}
              owner={chat.peer}
              items={[reportMessageItem]}
            />
          ),
        }}
      />
      <Toolbar>
        <EscrowBar chat={chat} />
      </Toolbar>
      <MessageList
        chat={chat}
        listRef={listRef}
        onReport={reportSelection.isOpen ? reportMessage : undefined}
      />
      <ChatFooter
        chat={chat}
        reportSelection={reportSelection}
        onSend={() => scrollToLatest(listRef)}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
});
