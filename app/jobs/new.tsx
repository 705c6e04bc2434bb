import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PostJobScreen } from '@/components/jobs/post-job-screen';
import { inviteToSavedJob } from '@/components/proposals/invite-to-saved-job';
import type { Job } from '@/repositories/job-repository';

export default function PostJobRoute() {
  const { t } = useTranslation();
  const { repost, invite } = useLocalSearchParams<{ repost?: string; invite?: string }>();

  function openSavedJob(job: Job) {
    if (invite) void inviteToSavedJob(job, invite);
    router.replace(`/jobs/${job.id}`);
  }

  return (
    <>
      <Stack.Screen options={{ title: t('jobs.form.newTitle') }} />
      <PostJobScreen repostedJobId={repost} onSaved={openSavedJob} />
    </>
  );
}
