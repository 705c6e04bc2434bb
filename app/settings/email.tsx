import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmailScreen } from '@/components/account/address-screens';

export default function EmailRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('account.email.title') }} />
      <EmailScreen />
    </>
  );
}
