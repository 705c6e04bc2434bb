import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { JobForm } from '@/components/jobs/job-form';
import { createJobValues } from '@/components/jobs/job-form-values';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { NotFoundState } from '@/components/ui/state-message';
import { getJobQuery, updateJob, type Job } from '@/repositories/job-repository';
import { navigateBack } from '@/utils/navigation';

export function EditJobScreen({ jobId }: { jobId: string }) {
  const query = useQuery(getJobQuery(jobId));
  return (
    <Screen>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(job) => <EditJobForm loadedJob={job} />}
      </QueryView>
    </Screen>
  );
}

function EditJobForm({ loadedJob }: { loadedJob: Job }) {
  // A refetch must not replace the form, and with it what the user typed.
  const [job] = useState(loadedJob);
  if (!job.allowed_actions.includes('edit')) return <NotFoundState />;
  return (
    <JobForm
      initialValues={createJobValues(job)}
      isPublished={job.status === 'open'}
      saveJob={(input) => updateJob(job.id, input)}
      onSaved={navigateBack}
    />
  );
}
