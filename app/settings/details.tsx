import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DetailsScreen } from '@/components/account/details-screen';

export default function DetailsRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('account.details.title') }} />
      <DetailsScreen />
    </>
  );
}
