import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNotificationAppearance } from '@/components/notifications/notification-appearance';
import { openNotification } from '@/components/notifications/open-notification';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/use-theme';
import { formatTime } from '@/i18n/dates';
import type { Notification } from '@/repositories/notification-repository';

export function NotificationRow({ notification }: { notification: Notification }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, type, title, body, link, is_read: isRead } = notification;
  const time = formatTime(notification.created_at);
  const label = [isRead ? '' : t('notifications.unread'), title, body, time];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join('. ')}
      onPress={() => openNotification({ link, unreadId: isRead ? null : id })}
      style={styles.row}
    >
      <IconTile {...getNotificationAppearance(type)} />
      <Column grows>
        <Row>
          <Column grows>
            <Text weight={isRead ? 'regular' : 'semibold'}>{title}</Text>
          </Column>
          {!isRead && <View style={styles.unreadDot} />}
        </Row>
        <Text variant="detail" color={isRead ? 'secondary' : 'text'}>
          {body}
        </Text>
        <Text variant="caption" color="secondary">
          {time}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
    unreadDot: {
      width: SPACING.sm,
      height: SPACING.sm,
      borderRadius: RADIUS.full,
      backgroundColor: colors.primary,
    },
  }),
);
