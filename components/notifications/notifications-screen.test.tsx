import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NotificationBell } from '@/components/notifications/notification-bell';
import { NotificationsScreen } from '@/components/notifications/notifications-screen';
import { apiServer, createErrorResponse, createPageResponse, http } from '@/dev/testing/api-server';
import { createNotification } from '@/dev/testing/notifications';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import type { Notification } from '@/repositories/notification-repository';

const NOTIFICATION = createNotification();

function serveNotifications(initialNotifications: Notification[], { inApp = true } = {}) {
  const notifications = initialNotifications.map((notification) => ({ ...notification }));
  const listUnread = () => notifications.filter((notification) => !notification.is_read);
  const markRead = (notification: Notification) => (notification.is_read = true);
  apiServer.use(
    http.get('/notifications', () => createPageResponse(notifications)),
    http.get('/notifications/unread-count', ({ response }) =>
      response(200).json({ count: listUnread().length }),
    ),
    http.get('/notification-settings', ({ response }) =>
      response(200).json({ push: true, email: true, in_app: inApp }),
    ),
    http.post('/notifications/read-all', ({ response }) => {
      notifications.forEach(markRead);
      return response(204).empty();
    }),
    http.post('/notifications/{notification_id}/read', ({ params, response }) => {
      notifications.filter(({ id }) => id === params.notification_id).forEach(markRead);
      return response(204).empty();
    }),
  );
  return listUnread;
}

it('opens the link of a notification and marks it read', async () => {
  const listUnread = serveNotifications([NOTIFICATION]);
  renderScreen(<NotificationsScreen />);

  fireEvent.press(await screen.findByText(NOTIFICATION.title));

  await waitFor(() => expect(listUnread()).toEqual([]));
  expect(getCurrentHref()).toBe('/contracts/7');
});

it('marks every notification read', async () => {
  const unreadRow = { name: new RegExp(`^${i18n.t('notifications.unread')}`) };
  serveNotifications([NOTIFICATION, { ...NOTIFICATION, id: 'notification-2' }]);
  renderScreen(<NotificationsScreen />);
  await screen.findAllByRole('button', unreadRow);

  fireEvent.press(await screen.findByRole('button', { name: i18n.t('notifications.markAllRead') }));

  await waitFor(() => expect(screen.queryAllByRole('button', unreadRow)).toHaveLength(0));
});

it('explains an empty list', async () => {
  serveNotifications([]);

  renderScreen(<NotificationsScreen />);

  expect(await screen.findByText(i18n.t('notifications.emptyTitle'))).toBeOnTheScreen();
});

it('says when in-app notifications are off', async () => {
  serveNotifications([], { inApp: false });

  renderScreen(<NotificationsScreen />);

  expect(await screen.findByText(i18n.t('notifications.inAppOff'))).toBeOnTheScreen();
});

it('offers a retry when the list fails', async () => {
  serveNotifications([]);
  apiServer.use(http.get('/notifications', () => createErrorResponse(500, 'error')));

  renderScreen(<NotificationsScreen />);

  expect(await screen.findByText(i18n.t('common.actions.retry'))).toBeOnTheScreen();
});

it('opens the list from a bell that announces the unread count', async () => {
  serveNotifications([NOTIFICATION]);
  renderScreen(<NotificationBell />);

  fireEvent.press(await screen.findByLabelText(i18n.t('notifications.bell', { total: 1 })));

  expect(getCurrentHref()).toBe('/notifications');
});
