// A chat's cached history is one array in order of `seq`, which the server numbers without gaps.
import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { invalidateQueries, queryClient } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { QueryParameters, Schemas } from '@/api/types';

export type Message = Schemas['Message'];

export const MESSAGE_PAGE_SIZE = 50;

function getHistoryKey(chatId: string) {
  return ['chats', chatId, 'messages'];
}

function getCachedMessages(chatId: string): Message[] {
  return queryClient.getQueryData<Message[]>(getHistoryKey(chatId)) ?? [];
}

function mergeMessages(cachedMessages: Message[], newMessages: Message[]): Message[] {
  const messagesBySeq = new Map(
    [...cachedMessages, ...newMessages].map((message) => [message.seq, message]),
  );
  return [...messagesBySeq.values()].sort((first, second) => first.seq - second.seq);
}

/** Returns the `seq` before the first gap, or 0 without messages. */
export function getLastContiguousSeq(messages: readonly Message[]): number {
  return messages.find(({ seq }, index) => messages[index + 1]?.seq !== seq + 1)?.seq ?? 0;
}

export function hasOlderMessages(messages: readonly Message[]): boolean {
  return (messages[0]?.seq ?? 1) > 1;
}

function fetchMessages(id: string, range: QueryParameters<'/chats/{id}/messages'>) {
  const query = { ...range, page_size: MESSAGE_PAGE_SIZE };
  return unwrapReply(api.GET('/chats/{id}/messages', { params: { path: { id }, query } }));
}

async function fetchMissedMessages(chatId: string): Promise<Message[]> {
  const afterSeq = getLastContiguousSeq(getCachedMessages(chatId));
  const { next, results } = await fetchMessages(chatId, { after_seq: afterSeq });
  // The cache is read again, because the socket can have added to it during the request.
  const messages = mergeMessages(getCachedMessages(chatId), results);
  // After more than a page of missed messages, the history restarts at this page.
  const firstSeq = next ? (results.at(-1)?.seq ?? 0) : 0;
  return messages.filter(({ seq }) => seq >= firstSeq);
}

export function getHistoryQuery(chatId: string) {
  return queryOptions({
    queryKey: getHistoryKey(chatId),
    queryFn: () => fetchMissedMessages(chatId),
    refetchOnMount: 'always',
    // Structural sharing compares by index, so it would copy every message after a prepend.
    structuralSharing: false,
    meta: { isPersisted: true },
  });
}

export async function loadOlderMessages(chatId: string): Promise<void> {
  const beforeSeq = getCachedMessages(chatId)[0]?.seq;
  const { results } = await fetchMessages(chatId, { before_seq: beforeSeq });
  const messages = getCachedMessages(chatId);
  // A history that restarted during the request no longer adjoins this page.
  if (messages[0]?.seq !== beforeSeq) return;
  queryClient.setQueryData(getHistoryKey(chatId), mergeMessages(messages, results));
}

/** Restarts the history at a fresh copy of its last page. */
export async function reloadHistory(chatId: string): Promise<void> {
  const { results } = await fetchMessages(chatId, {});
  const firstSeq = results.at(-1)?.seq ?? 0;
  const messages = mergeMessages(getCachedMessages(chatId), results);
  queryClient.setQueryData(
    getHistoryKey(chatId),
    messages.filter(({ seq }) => seq >= firstSeq),
  );
}

/** Adds a message from the socket to a history in the cache, and fetches any that it skipped. */
export function receiveMessage(message: Message): void {
  const queryKey = getHistoryKey(message.chat_id);
  if (!queryClient.getQueryState(queryKey)) return;
  const messages = mergeMessages(getCachedMessages(message.chat_id), [message]);
  queryClient.setQueryData(queryKey, messages);
  if (getLastContiguousSeq(messages) !== messages.at(-1)?.seq) {
    void invalidateQueries({ queryKey });
  }
}

/** Keeps the last page, so that long histories do not fill the persisted cache. */
export function trimHistory(chatId: string): void {
  const messages = getCachedMessages(chatId);
  if (messages.length <= MESSAGE_PAGE_SIZE) return;
  queryClient.setQueryData(getHistoryKey(chatId), messages.slice(-MESSAGE_PAGE_SIZE));
}
