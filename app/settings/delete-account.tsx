import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DeleteAccountScreen } from '@/components/privacy/delete-account-screen';

export default function DeleteAccountRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('privacy.deletion.title') }} />
      <DeleteAccountScreen />
    </>
  );
}
