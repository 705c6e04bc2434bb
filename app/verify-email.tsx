import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { VerifyEmailScreen } from '@/components/account/verify-email-screen';
import { Button } from '@/components/ui/button';
import { navigateBack } from '@/utils/navigation';

export default function VerifyEmailRoute() {
  const { t } = useTranslation();
  const isOnboarding = useLocalSearchParams<{ step?: string }>().step === 'onboarding';
  const renderSkipButton = () => (
    <Button label={t('onboarding.skip')} variant="plain" isCompact onPress={navigateBack} />
  );
  return (
    <>
      {isOnboarding && <Stack.Screen options={{ headerRight: renderSkipButton }} />}
      <VerifyEmailScreen isCodeSent={isOnboarding} />
    </>
  );
}
