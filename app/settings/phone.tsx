import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PhoneScreen } from '@/components/account/address-screens';
import { VerifiedEmailGate } from '@/components/account/verified-email-gate';

export default function PhoneRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('account.phone.title') }} />
      <VerifiedEmailGate reason="phone">
        <PhoneScreen />
      </VerifiedEmailGate>
    </>
  );
}
