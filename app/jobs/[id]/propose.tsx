import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProposeScreen } from '@/components/proposals/propose-screen';

export default function ProposeRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.form.title') }} />
      <ProposeScreen jobId={id} />
    </>
  );
}
