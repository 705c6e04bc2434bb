import { markNotificationRead } from '@/repositories/notification-repository';
import { openAppLink } from '@/utils/app-links';

/** Opens `link`, and marks the notification read when `unreadId` names it. */
export function openNotification({ link, unreadId }: { link: unknown; unreadId: unknown }): void {
  openAppLink(link);
  // After a failure the notification stays unread, which needs no message.
  if (typeof unreadId === 'string') markNotificationRead(unreadId).catch(() => undefined);
}
