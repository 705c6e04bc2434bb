import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { VerifiedEmailGate } from '@/components/account/verified-email-gate';
import { NewPayoutMethodScreen } from '@/components/wallet/new-payout-method-screen';

export default function NewPayoutMethodRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('payoutMethods.add') }} />
      <VerifiedEmailGate reason="payoutMethod">
        <NewPayoutMethodScreen />
      </VerifiedEmailGate>
    </>
  );
}
