import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { queryClient, writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';
import type { Locale } from '@/constants/locales';

export type Notification = Schemas['Notification'];
export type NotificationSettings = Schemas['NotificationSettings'];
export type NotificationChannel = keyof NotificationSettings;

// An allowlist, because other notifications can quote withdrawals and payout methods.
const PERSISTED_LINK = /^\/(contracts|weeks|jobs|proposals|invitations)\b/;

async function fetchNotificationPage(cursor: string | undefined) {
  const page = await unwrapReply(api.GET('/notifications', { params: { query: { cursor } } }));
  const results = page.results.map((notification) => ({
    ...notification,
    isPersisted: PERSISTED_LINK.test(notification.link),
  }));
  return { ...page, results };
}

/** The server writes the text in the account's language, so each language has its own cache. */
export function getNotificationsQuery(accountLocale: Locale) {
  return createPagedQuery({
    queryKey: ['notifications', 'list', accountLocale],
    fetchPage: fetchNotificationPage,
    meta: { isPersisted: true },
  });
}

export function getUnreadCountQuery() {
  return queryOptions({
    queryKey: ['notifications', 'unread-count'],
    queryFn: async () => (await unwrapReply(api.GET('/notifications/unread-count'))).count,
    meta: { isPersisted: true },
  });
}

export function markNotificationRead(id: string) {
  const params = { path: { notification_id: id } };
  const reply = unwrapReply(api.POST('/notifications/{notification_id}/read', { params }));
  return writeResources(['notifications'], reply);
}

export function markAllNotificationsRead() {
  return writeResources(['notifications'], unwrapReply(api.POST('/notifications/read-all')));
}

export function getNotificationSettingsQuery() {
  return queryOptions({
    queryKey: ['notification-settings'],
    queryFn: () => unwrapReply(api.GET('/notification-settings')),
    meta: { isPersisted: true },
  });
}

export async function setChannelEnabled(channel: NotificationChannel, isEnabled: boolean) {
  const body = { [channel]: isEnabled };
  await unwrapReply(api.PATCH('/notification-settings', { body }));
  // Replies for two switches can arrive out of order, so each updates only its own channel.
  queryClient.setQueryData(
    getNotificationSettingsQuery().queryKey,
    (settings) => settings && { ...settings, ...body },
  );
}
