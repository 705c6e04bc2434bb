import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotificationSettingsScreen } from '@/components/notifications/notification-settings-screen';

export default function NotificationSettingsRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('notifications.settings.title') }} />
      <NotificationSettingsScreen />
    </>
  );
}
