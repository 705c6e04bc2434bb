import { useQuery } from '@tanstack/react-query';

import { JobForm } from '@/components/jobs/job-form';
import {
  createEmptyJobValues,
  createJobValues,
  type JobFormValues,
} from '@/components/jobs/job-form-values';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { useCurrentUser } from '@/hooks/use-session';
import { createJob, getJobQuery, type Job } from '@/repositories/job-repository';

type SaveProps = { onSaved: (job: Job) => void };

type PostJobScreenProps = SaveProps & {
  /** A closed or filled job whose content the new one starts from. */
  repostedJobId?: string;
};

export function PostJobScreen({ repostedJobId, onSaved }: PostJobScreenProps) {
  const currency = useCurrentUser().default_currency;
  return (
    <Screen>
      {repostedJobId ? (
        <RepostForm jobId={repostedJobId} onSaved={onSaved} />
      ) : (
        <NewJobForm initialValues={createEmptyJobValues(currency)} onSaved={onSaved} />
      )}
    </Screen>
  );
}

function RepostForm({ jobId, onSaved }: SaveProps & { jobId: string }) {
  const query = useQuery(getJobQuery(jobId));
  return (
    <QueryView query={query} skeleton={<FormSkeleton />}>
      {(job) => (
        <NewJobForm initialValues={{ ...createJobValues(job), deadline: '' }} onSaved={onSaved} />
      )}
    </QueryView>
  );
}

function NewJobForm(props: SaveProps & { initialValues: JobFormValues }) {
  const sendWithKey = useIdempotencyKey();
  return <JobForm {...props} saveJob={(input) => sendWithKey((key) => createJob(input, key))} />;
}
