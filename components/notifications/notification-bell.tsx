import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/ui/badges';
import { IconAction } from '@/components/ui/button';
import { getUnreadCountQuery } from '@/repositories/notification-repository';

export function NotificationBell() {
  const { t } = useTranslation();
  const count = useQuery(getUnreadCountQuery()).data ?? 0;

  return (
    <View>
      <IconAction
        icon="notifications-outline"
        color="text"
        label={count > 0 ? t('notifications.bell', { total: count }) : t('notifications.title')}
        onPress={() => router.push('/notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Anchored at its start, so that a wider count grows away from the icon.
  badge: { position: 'absolute', top: 0, start: '55%', pointerEvents: 'none' },
});
