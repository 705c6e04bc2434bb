import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PasswordScreen } from '@/components/account/password-screen';

export default function PasswordRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('account.password.title') }} />
      <PasswordScreen />
    </>
  );
}
