import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  NotificationsScreen,
  openNotificationSettings,
} from '@/components/notifications/notifications-screen';
import { IconAction } from '@/components/ui/button';

export default function NotificationsRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen
        options={{
          title: t('notifications.title'),
          headerRight: () => (
            <IconAction
              icon="settings-outline"
              label={t('notifications.settings.title')}
              onPress={openNotificationSettings}
            />
          ),
        }}
      />
      <NotificationsScreen />
    </>
  );
}
