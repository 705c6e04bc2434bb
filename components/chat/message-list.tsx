import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { outboxStore } from '@/api/outbox';
import { MessagesSkeleton } from '@/components/chat/chat-skeletons';
import { SentMessage } from '@/components/chat/sent-message';
import { buildTimeline, getSentStatus, type TimelineItem } from '@/components/chat/timeline';
import { UnsentMessage } from '@/components/chat/unsent-message';
import { useHistoryReload } from '@/components/chat/use-history-reload';
import { useReadMark } from '@/components/chat/use-read-mark';
import { Button, IconAction } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { QueryFallback } from '@/components/ui/query-view';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import { createStylesHook } from '@/hooks/use-theme';
import { formatDay } from '@/i18n/dates';
import type { Chat } from '@/repositories/chat-repository';
import {
  getHistoryQuery,
  getLastContiguousSeq,
  hasOlderMessages,
  loadOlderMessages,
  trimHistory,
  type Message,
} from '@/repositories/message-repository';

export type MessageListRef = RefObject<FlatList<TimelineItem> | null>;

// Within this distance of the end, the list follows new messages.
const FOLLOW_DISTANCE = 120;

export function scrollToLatest(listRef: MessageListRef): void {
  listRef.current?.scrollToOffset({ offset: 0 });
}

type MessageListProps = {
  chat: Chat;
  listRef: MessageListRef;
  /** While it is given, each of the peer's messages has a flag beside it. */
  onReport?: (messageId: string) => void;
};

function isReportable(message: Message, chat: Chat): boolean {
  return message.sender_id === chat.peer.id && (message.text !== '' || message.attachment !== null);
}

export function MessageList({ chat, listRef, onReport }: MessageListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const history = useQuery(getHistoryQuery(chat.id));
  const olderPage = useMutation({ mutationFn: () => loadOlderMessages(chat.id) });
  const entries = useStore(outboxStore);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const messages = history.data;
  const items = useMemo(
    () => buildTimeline(chat, messages ?? [], entries),
    [chat, messages, entries],
  );
  const canLoadOlder = hasOlderMessages(messages ?? []);

  useHistoryReload(chat);
  useReadMark(chat, getLastContiguousSeq(messages ?? []));
  useEffect(() => () => trimHistory(chat.id), [chat.id]);

  function loadOlderPage() {
    if (canLoadOlder && !olderPage.isPending) olderPage.mutate();
  }

  function renderItem({ item }: { item: TimelineItem }) {
    return (
      <View style={styles.item}>
        {item.startsDay && (
          <Text
            role="heading"
            variant="caption"
            color="secondary"
            align="center"
            style={styles.day}
          >
            {formatDay(item.time)}
          </Text>
        )}
        {'entry' in item ? (
          <UnsentMessage entry={item.entry} />
        ) : (
          <SentMessage message={item.message} status={getSentStatus(item.message, chat)} />
        )}
        {onReport && 'message' in item && isReportable(item.message, chat) && (
          <View style={styles.reportAction}>
            <IconAction
              icon="flag-outline"
              color="danger"
              label={t('moderation.report.reportMessage')}
              onPress={() => onReport(item.message.id)}
            />
          </View>
        )}
      </View>
    );
  }

  if (items.length === 0) {
    return (
      <Column grows justify="flex-end" style={styles.placeholder}>
        {messages ? (
          <StateMessage
            icon="chatbubbles-outline"
            title={t('chat.thread.emptyTitle')}
            message={t('chat.thread.emptyBody')}
          />
        ) : (
          <QueryFallback query={history} skeleton={<MessagesSkeleton />} />
        )}
      </Column>
    );
  }

  // An inverted list stays at the latest message when the keyboard shrinks it. FlashList 2.0 has
  // no such mode.
  return (
    <Column grows>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={items}
        renderItem={renderItem}
        initialNumToRender={15}
        onEndReached={loadOlderPage}
        onEndReachedThreshold={1}
        ListFooterComponent={
          canLoadOlder ? (
            <Button
              variant="plain"
              isCompact
              requiresNetwork
              label={t('chat.thread.loadOlder')}
              isLoading={olderPage.isPending}
              onPress={loadOlderPage}
            />
          ) : null
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        onScroll={({ nativeEvent }) =>
          setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.scrollAction}>
          <IconAction
            icon="chevron-down"
            label={t('chat.thread.scrollToLatest')}
            onPress={() => scrollToLatest(listRef)}
          />
        </View>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
    placeholder: { padding: SPACING.lg, overflow: 'hidden' },
    item: { paddingVertical: SPACING.xs },
    day: { paddingVertical: SPACING.sm },
    reportAction: { position: 'absolute', end: SPACING.none, bottom: SPACING.sm },
    scrollAction: {
      position: 'absolute',
      end: SPACING.lg,
      bottom: SPACING.md,
      borderRadius: RADIUS.full,
      borderWidth: SIZES.border,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
  }),
);
