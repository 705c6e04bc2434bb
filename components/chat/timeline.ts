import { isSameDay } from 'date-fns/isSameDay';

import type { OutboxEntry } from '@/api/outbox';
import type { Chat } from '@/repositories/chat-repository';
import type { Message } from '@/repositories/message-repository';

export type DeliveryStatus = 'queued' | 'sent' | 'read' | 'failed';

export type TimelineItem = {
  /** A message keeps its key when it leaves the outbox. */
  key: string;
  time: string;
  startsDay: boolean;
} & ({ message: Message } | { entry: OutboxEntry });

/** Null for the peer's messages and for contract events, which have no mark. */
export function getSentStatus(message: Message, chat: Chat): DeliveryStatus | null {
  if (!message.sender_id || message.sender_id === chat.peer.id) return null;
  return message.seq <= chat.peer_read_seq ? 'read' : 'sent';
}

export function getEntryStatus(entry: OutboxEntry): DeliveryStatus {
  return entry.failure ? 'failed' : 'queued';
}

/** The history followed by the chat's unsent messages, newest first for an inverted list. */
export function buildTimeline(
  chat: Chat,
  messages: readonly Message[],
  entries: readonly OutboxEntry[],
): TimelineItem[] {
  const getKey = (message: Message) =>
    (getSentStatus(message, chat) && message.client_id) || message.id;
  const sentItems = messages.map((message) => ({
    key: getKey(message),
    time: message.created_at,
    message,
  }));
  // An entry whose acknowledgement was lost is already in the history.
  const sentKeys = new Set(sentItems.map(({ key }) => key));
  const unsentItems = entries
    .filter((entry) => entry.chatId === chat.id && !sentKeys.has(entry.clientId))
    .map((entry) => ({ key: entry.clientId, time: entry.createdAt, entry }));

  return [...sentItems, ...unsentItems]
    .map((item, index, items) => {
      const previousTime = items[index - 1]?.time;
      return { ...item, startsDay: !previousTime || !isSameDay(previousTime, item.time) };
    })
    .reverse();
}
