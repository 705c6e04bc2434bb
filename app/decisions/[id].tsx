import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SanctionScreen } from '@/components/moderation/sanction-screen';

export default function SanctionRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <>
      <Stack.Screen options={{ title: t('moderation.sanctions.detailTitle') }} />
      <SanctionScreen sanctionId={id} />
    </>
  );
}
