import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatPreview } from '@/components/chat/chat-preview';
import { CountBadge } from '@/components/ui/badges';
import { Column, Row } from '@/components/ui/layout';
import { Avatar, PersonName } from '@/components/ui/person';
import { Text, UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_FONT_SCALES, SPACING } from '@/constants/theme';
import { formatDay, formatTime } from '@/i18n/dates';
import type { Chat } from '@/repositories/chat-repository';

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
            <Text
              variant="caption"
              color={isUnread ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
              style={styles.time}
            >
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  time: { flexShrink: 0 },
});
