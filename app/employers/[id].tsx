import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmployerScreen } from '@/components/profiles/employer-screen';

export default function EmployerRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('profiles.employer.title') }} />
      <EmployerScreen userId={id} />
    </>
  );
}
