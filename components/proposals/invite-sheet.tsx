import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { describeBudget } from '@/components/proposals/descriptions';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Choice } from '@/components/ui/choices';
import { FieldFrame } from '@/components/ui/field-frame';
import { Form, SubmitButton, useFormField } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { QueryFallback } from '@/components/ui/query-view';
import { Sheet, type SheetControlProps } from '@/components/ui/sheet';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { StateMessage } from '@/components/ui/state-message';
import { showSuccessToast } from '@/components/ui/toast';
import { i18n } from '@/i18n';
import { createTextRule } from '@/i18n/validation';
import {
  getInvitableJobsQuery,
  inviteFreelancer,
  type InvitableJob,
} from '@/repositories/invitation-repository';

const MAX_MESSAGE_LENGTH = 500;

const INVITATION_SCHEMA = object({
  job_id: string().required(() => i18n.t('proposals.invite.jobRequired')),
  message: createTextRule({ max: MAX_MESSAGE_LENGTH, isOptional: true }),
});

type InviteProps = { freelancer: { id: string; name: string }; onClose: () => void };

/** Invites `freelancer` to one of the user's open jobs, or to a job that the user posts next. */
export function InviteSheet({ isOpen, ...props }: InviteProps & SheetControlProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={t('proposals.invite.title')}>
      <InviteContent {...props} />
    </Sheet>
  );
}

function canInviteToJob(job: InvitableJob): boolean {
  return !job.is_invited && !job.has_proposed;
}

function InviteContent({ freelancer, onClose }: InviteProps) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getInvitableJobsQuery(freelancer.id));
  const { data: jobs } = query;
  const { name } = freelancer;

  function postJob() {
    onClose();
    router.push(`/jobs/new?invite=${freelancer.id}`);
  }

  async function sendInvitation(values: { job_id: string; message: string }) {
    await inviteFreelancer({ ...values, freelancer_id: freelancer.id });
    showSuccessToast(t('proposals.invite.sent'));
    onClose();
  }

  if (!jobs) return <QueryFallback query={query} skeleton={<RowsSkeleton count={2} />} />;
  if (jobs.length === 0) {
    return (
      <StateMessage
        icon="briefcase-outline"
        title={t('proposals.invite.noJobTitle')}
        message={t('proposals.invite.noJobBody', { name })}
        action={{ label: t('proposals.invite.postJob'), onPress: postJob }}
      />
    );
  }
  return (
    <Form
      initialValues={{ job_id: jobs.find(canInviteToJob)?.id ?? '', message: '' }}
      validationSchema={INVITATION_SCHEMA}
      onSubmit={sendInvitation}
    >
      <JobChoices label={t('proposals.invite.chooseJob', { name })} jobs={jobs} />
      {query.hasNextPage && (
        <Button
          label={t('common.actions.showMore')}
          variant="plain"
          isCompact
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      <FormTextField
        name="message"
        label={t('proposals.invite.message')}
        placeholder={t('proposals.invite.messagePlaceholder')}
        multiline
        isOptional
        characterLimit={MAX_MESSAGE_LENGTH}
      />
      <SubmitButton label={t('proposals.invite.send')} isDisabled={!jobs.some(canInviteToJob)} />
      <Button label={t('proposals.invite.postJob')} variant="plain" isCompact onPress={postJob} />
    </Form>
  );
}

function JobChoices({ label, jobs }: { label: string; jobs: InvitableJob[] }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useFormField<string>('job_id');

  function describeJob(job: InvitableJob): string {
    if (job.has_proposed) return t('proposals.invite.alreadyProposed');
    return job.is_invited ? t('proposals.invite.alreadyInvited') : describeBudget(job);
  }

  return (
    <FieldFrame label={label} error={error}>
      <RowGroup>
        {jobs.map((job) => (
          <Choice
            key={job.id}
            variant="row"
            title={job.title}
            description={describeJob(job)}
            isSelected={job.id === value}
            isDisabled={!canInviteToJob(job)}
            onPress={() => onChange(job.id)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
