import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotificationRow } from '@/components/notifications/notification-row';
import { PushPermissionPrompt } from '@/components/notifications/push-permission';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/ui/toast';
import { useIsOnline } from '@/hooks/use-is-online';
import { useCurrentUser } from '@/hooks/use-session';
import { formatDay } from '@/i18n/dates';
import {
  getNotificationSettingsQuery,
  getNotificationsQuery,
  getUnreadCountQuery,
  markAllNotificationsRead,
} from '@/repositories/notification-repository';

export function openNotificationSettings(): void {
  router.push('/settings/notifications');
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getNotificationsQuery(useCurrentUser().locale));
  const isOnline = useIsOnline();
  const isInAppOff = useQuery(getNotificationSettingsQuery()).data?.in_app === false;

  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={
          <>
            <PushPermissionPrompt reason="general" />
            {isInAppOff && <Notice tone="neutral" message={t('notifications.inAppOff')} />}
            {!isOnline && <Notice tone="neutral" message={t('notifications.offlineNote')} />}
            <UnreadSummary />
          </>
        }
        getGroupKey={({ created_at }) => formatDay(created_at)}
        renderGroupTitle={({ created_at }) => (
          <Text role="heading" variant="detail" weight="semibold" color="secondary">
            {formatDay(created_at)}
          </Text>
        )}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <StateMessage
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{
              label: t('notifications.settings.title'),
              variant: 'secondary',
              onPress: openNotificationSettings,
            }}
          />
        }
      />
    </Screen>
  );
}

function UnreadSummary() {
  const { t } = useTranslation();
  const count = useQuery(getUnreadCountQuery()).data ?? 0;
  const marking = useAction(markAllNotificationsRead);
  if (count === 0) return null;

  return (
    <Row justify="space-between" wraps>
      <Text weight="semibold">{t('notifications.unreadCount', { count })}</Text>
      <Button
        variant="secondary"
        isCompact
        requiresNetwork
        icon="checkmark-done"
        label={t('notifications.markAllRead')}
        isLoading={marking.isPending}
        onPress={marking.mutate}
      />
    </Row>
  );
}
