import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { JobDetailScreen } from '@/components/jobs/job-detail-screen';

export default function JobDetailRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('jobs.detail.title') }} />
      <JobDetailScreen jobId={id} />
    </>
  );
}
