import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PostJobScreen } from '@/components/jobs/post-job-screen';
import { inviteToNewJob } from '@/components/proposals/invite-to-new-job';
import type { Job } from '@/repositories/job-repository';

export default function PostJobRoute() {
  const { t } = useTranslation();
  const { repost, invite } = useLocalSearchParams<{ repost?: string; invite?: string }>();

  function openNewJob(job: Job) {
    if (invite) void inviteToNewJob(job, invite);
    router.replace(`/jobs/${job.id}`);
  }

  return (
    <>
      <Stack.Screen options={{ title: t('jobs.form.newTitle') }} />
      <PostJobScreen repostedJobId={repost} onSaved={openNewJob} />
    </>
  );
}
