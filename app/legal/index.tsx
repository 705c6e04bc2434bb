import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LegalOverviewScreen } from '@/components/legal/legal-overview-screen';

export default function LegalOverviewRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('legal.title') }} />
      <LegalOverviewScreen />
    </>
  );
}
