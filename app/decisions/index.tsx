import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SanctionListScreen } from '@/components/moderation/sanction-list-screen';

export default function SanctionListRoute() {
  const { t } = useTranslation();

  return (
    <>
      <Stack.Screen options={{ title: t('moderation.sanctions.title') }} />
      <SanctionListScreen />
    </>
  );
}
