import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PayoutMethodsScreen } from '@/components/wallet/payout-methods-screen';

export default function PayoutMethodsRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('payoutMethods.title') }} />
      <PayoutMethodsScreen />
    </>
  );
}
