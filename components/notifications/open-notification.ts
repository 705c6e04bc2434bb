import { router, type Href } from 'expo-router';

import { markNotificationRead } from '@/repositories/notification-repository';

function isAppRoute(link: unknown): link is Href {
  return typeof link === 'string' && /^\/(?!\/)/.test(link);
}

/** Opens `link`, and marks the notification read when `unreadId` names it. */
export function openNotification({ link, unreadId }: { link: unknown; unreadId: unknown }): void {
  if (isAppRoute(link)) router.navigate(link);
  // After a failure the notification stays unread, which needs no message.
  if (typeof unreadId === 'string') markNotificationRead(unreadId).catch(() => undefined);
}
