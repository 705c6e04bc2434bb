import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { JobProposalsScreen } from '@/components/proposals/job-proposals-screen';

export default function JobProposalsRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.received.title') }} />
      <JobProposalsScreen jobId={id} />
    </>
  );
}
