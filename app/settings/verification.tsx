import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { VerificationScreen } from '@/components/verification/verification-screen';

export default function VerificationRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('verification.title') }} />
      <VerificationScreen />
    </>
  );
}
