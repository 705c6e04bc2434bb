import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PostJobScreen } from '@/components/jobs/post-job-screen';

export default function PostJobRoute() {
  const { t } = useTranslation();
  const { repost } = useLocalSearchParams<{ repost?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('jobs.form.newTitle') }} />
      <PostJobScreen repostedJobId={repost} onSaved={(job) => router.replace(`/jobs/${job.id}`)} />
    </>
  );
}
