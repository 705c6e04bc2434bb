import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { invalidateQueries, queryClient } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

export type Chat = Schemas['Chat'];

export function getChatListQuery() {
  return createPagedQuery({
    queryKey: ['chats', 'list'],
    fetchPage: (cursor) => unwrapReply(api.GET('/chats', { params: { query: { cursor } } })),
    meta: { isPersisted: true },
  });
}

function getListedChats(): Chat[] {
  const pages = queryClient.getQueryData(getChatListQuery().queryKey)?.pages ?? [];
  return pages.flatMap((page) => page.results);
}

/** Searches the cache, so that a contract opens its chat offline too. */
export function findProposalChat(proposalId: string): Chat | undefined {
  return getListedChats().find((chat) => chat.proposal_id === proposalId);
}

export function getChatQuery(id: string) {
  return queryOptions({
    queryKey: ['chats', id, 'detail'],
    queryFn: () => unwrapReply(api.GET('/chats/{id}', { params: { path: { id } } })),
    // The list's copy lets a thread open at once, and offline.
    initialData: () => getListedChats().find((chat) => chat.id === id),
    initialDataUpdatedAt: () =>
      queryClient.getQueryState(getChatListQuery().queryKey)?.dataUpdatedAt,
    // A block or a suspension sends no event.
    refetchOnMount: 'always',
    meta: { isPersisted: true },
  });
}

export function getUnreadMessagesQuery() {
  return queryOptions({
    queryKey: ['chats', 'unread'],
    queryFn: () => unwrapReply(api.GET('/chats/unread')),
    select: (data) => data.unread_count,
    meta: { isPersisted: true },
  });
}

export async function openChat(proposalId: string): Promise<Chat> {
  const chat = await unwrapReply(api.POST('/chats', { body: { proposal_id: proposalId } }));
  queryClient.setQueryData(getChatQuery(chat.id).queryKey, chat);
  return chat;
}

export function invalidateChatList(): void {
  void invalidateQueries({ queryKey: getChatListQuery().queryKey });
  void invalidateQueries({ queryKey: getUnreadMessagesQuery().queryKey });
}

export function invalidateChat(id: string): void {
  void invalidateQueries({ queryKey: getChatQuery(id).queryKey });
}
