import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NewPayoutMethodScreen } from '@/components/wallet/new-payout-method-screen';

export default function NewPayoutMethodRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('payoutMethods.add') }} />
      <NewPayoutMethodScreen />
    </>
  );
}
