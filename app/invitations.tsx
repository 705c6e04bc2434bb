import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InvitationsScreen } from '@/components/proposals/invitations-screen';

export default function InvitationsRoute() {
  const { t } = useTranslation();

  return (
    <>
      <Stack.Screen options={{ title: t('proposals.invitations.title') }} />
      <InvitationsScreen />
    </>
  );
}
