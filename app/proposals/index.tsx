import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SentProposalsScreen } from '@/components/proposals/sent-proposals-screen';

export default function SentProposalsRoute() {
  const { t } = useTranslation();

  return (
    <>
      <Stack.Screen options={{ title: t('proposals.sent.title') }} />
      <SentProposalsScreen />
    </>
  );
}
