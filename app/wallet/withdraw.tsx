import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { WithdrawScreen } from '@/components/wallet/withdraw-screen';
import { useCurrentUser } from '@/hooks/use-session';
import { isCurrency } from '@/i18n/money';

export default function WithdrawRoute() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { currency } = useLocalSearchParams<{ currency?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('wallet.withdraw') }} />
      <WithdrawScreen currency={isCurrency(currency) ? currency : user.default_currency} />
    </>
  );
}
