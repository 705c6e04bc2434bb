import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RateContractScreen } from '@/components/reviews/rate-contract-screen';

export default function RateContractRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <>
      <Stack.Screen options={{ title: t('reviews.rateTitle') }} />
      <RateContractScreen contractId={id} />
    </>
  );
}
