import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BlockedUsersScreen } from '@/components/moderation/blocked-users-screen';

export default function BlockedUsersRoute() {
  const { t } = useTranslation();

  return (
    <>
      <Stack.Screen options={{ title: t('moderation.blocked.title') }} />
      <BlockedUsersScreen />
    </>
  );
}
