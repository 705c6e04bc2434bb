import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FreelancerScreen } from '@/components/profiles/freelancer-screen';

export default function FreelancerRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('profiles.freelancer.title') }} />
      <FreelancerScreen userId={id} />
    </>
  );
}
