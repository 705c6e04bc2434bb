import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BillingDetailsScreen } from '@/components/documents/billing-details-screen';

export default function BillingDetailsRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('documents.billing.title') }} />
      <BillingDetailsScreen />
    </>
  );
}
