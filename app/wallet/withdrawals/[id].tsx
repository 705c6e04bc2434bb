import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { WithdrawalScreen } from '@/components/wallet/withdrawal-screen';

export default function WithdrawalRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('withdrawals.progressTitle') }} />
      <WithdrawalScreen withdrawalId={id} />
    </>
  );
}
