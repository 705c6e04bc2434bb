import { useQuery } from '@tanstack/react-query';

import { JobForm } from '@/components/jobs/job-form';
import { createBlankValues, createValuesFromJob } from '@/components/jobs/job-form-values';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useCurrentUser } from '@/hooks/use-session';
import { createJob, getJobQuery, type Job } from '@/repositories/job-repository';

type PostJobScreenProps = {
  /** A closed or filled job whose content the new one starts from. */
  repostedJobId?: string;
  onSaved: (job: Job) => void;
};

export function PostJobScreen({ repostedJobId, onSaved }: PostJobScreenProps) {
  const currency = useCurrentUser().default_currency;
  return (
    <Screen>
      {repostedJobId ? (
        <RepostForm jobId={repostedJobId} onSaved={onSaved} />
      ) : (
        <JobForm
          initialValues={createBlankValues(currency)}
          saveJob={createJob}
          onSaved={onSaved}
        />
      )}
    </Screen>
  );
}

function RepostForm({ jobId, onSaved }: { jobId: string; onSaved: (job: Job) => void }) {
  const query = useQuery(getJobQuery(jobId));
  return (
    <QueryView query={query}>
      {(job) => (
        <JobForm
          initialValues={{ ...createValuesFromJob(job), deadline: '' }}
          saveJob={createJob}
          onSaved={onSaved}
        />
      )}
    </QueryView>
  );
}
