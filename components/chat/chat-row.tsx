import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { outboxStore } from '@/api/outbox';
import { describeContractEvent } from '@/components/chat/contract-event';
import { StatusMark } from '@/components/chat/status-mark';
import { getEntryStatus, getSentStatus } from '@/components/chat/timeline';
import { useIsPeerTyping } from '@/components/chat/use-is-peer-typing';
import { CountBadge } from '@/components/ui/badges';
import { Column, Row } from '@/components/ui/layout';
import { Avatar, PersonName } from '@/components/ui/person';
import { Text, UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useDirection } from '@/hooks/use-locale';
import { useStore } from '@/hooks/use-store';
import { formatDay, formatTime } from '@/i18n/dates';
import type { Chat } from '@/repositories/chat-repository';
import type { Message } from '@/repositories/message-repository';
import { detectTextDirection } from '@/utils/bidi';

export function ChatRow({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const isUnread = chat.unread_count > 0;
  const time = chat.last_message?.created_at;

  return (
    <Touchable
      onPress={() => router.push({ pathname: '/chats/[id]', params: { id: chat.id } })}
      style={styles.row}
    >
      <Avatar person={chat.peer} />
      <Column grows>
        <Row justify="space-between">
          <PersonName person={chat.peer} />
          {time && (
            <Text variant="caption" color={isUnread ? 'primary' : 'secondary'} style={styles.time}>
              {isToday(time) ? formatTime(time) : formatDay(time)}
            </Text>
          )}
        </Row>
        <UserText variant="caption" color="secondary" align="start" numberOfLines={1}>
          {chat.job_title}
        </UserText>
        <Row>
          <ChatPreview chat={chat} />
          {isUnread && (
            <View
              accessible
              role="img"
              aria-label={t('chat.unreadCount', { total: chat.unread_count })}
            >
              <CountBadge count={chat.unread_count} />
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

/** The peer's typing, else an unsent message (a failed one first), else the last message. */
function ChatPreview({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const direction = useDirection();
  const isPeerTyping = useIsPeerTyping(chat.id);
  const entries = useStore(outboxStore).filter((entry) => entry.chatId === chat.id);
  const entry = entries.find(({ failure }) => failure) ?? entries.at(-1);

  function describeMessage({ text, attachment }: Message): string {
    if (attachment) return attachment.thumbnail_url ? t('chat.thread.image') : attachment.name;
    return text || t('chat.thread.removedContent');
  }

  function getPreview() {
    const message = chat.last_message;
    if (isPeerTyping) return { text: t('chat.typing') };
    if (entry) return { text: entry.file?.name ?? entry.text, status: getEntryStatus(entry) };
    // An event is the app's own sentence, whatever the language of its milestone's title.
    if (message?.event) return { text: describeContractEvent(message.event, direction), direction };
    return {
      text: message ? describeMessage(message) : '',
      status: message && getSentStatus(message, chat),
    };
  }

  const preview = getPreview();
  const { text, status } = preview;
  const idleColor = chat.unread_count > 0 ? 'text' : 'secondary';
  return (
    <Row grows gap="xs">
      {status && <StatusMark status={status} color={status === 'read' ? 'primary' : 'secondary'} />}
      <Text
        direction={preview.direction ?? detectTextDirection(text, direction)}
        variant="detail"
        weight={chat.unread_count > 0 ? 'medium' : 'regular'}
        color={isPeerTyping ? 'primary' : idleColor}
        numberOfLines={1}
      >
        {text.replace(/\s+/g, ' ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  time: { flexShrink: 0 },
});
