import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { describeRefusal } from '@/components/proposals/descriptions';
import { ProposalForm } from '@/components/proposals/proposal-form';
import { useHasBeenTrue } from '@/components/proposals/use-has-been-true';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { showSuccessToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/use-session';
import { getFreelancerQuery } from '@/repositories/profile-repository';
import {
  getEligibilityQuery,
  submitProposal,
  type ProposalJob,
  type ProposalTerms,
} from '@/repositories/proposal-repository';
import { navigateBack } from '@/utils/navigation';

export function ProposeScreen({ jobId }: { jobId: string }) {
  const query = useQuery(getEligibilityQuery(jobId));
  return (
    <Screen>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(eligibility) => <NewProposal eligibility={eligibility} />}
      </QueryView>
    </Screen>
  );
}

function NewProposal({ eligibility }: { eligibility: Schemas['ProposalEligibility'] }) {
  const { t } = useTranslation();
  const { job, proposal_id: proposalId } = eligibility;
  const refusal = describeRefusal(eligibility);
  const showsForm = useHasBeenTrue(refusal === null);

  async function sendProposal(terms: ProposalTerms) {
    const proposal = await submitProposal(job.id, terms);
    showSuccessToast(t('proposals.form.submitted'));
    router.replace(`/proposals/${proposal.id}`);
  }

  if (showsForm) return <PrefilledForm job={job} onSubmit={sendProposal} />;

  const action = proposalId
    ? {
        label: t('proposals.actions.openOwn'),
        onPress: () => router.replace(`/proposals/${proposalId}`),
      }
    : { label: t('common.actions.back'), onPress: navigateBack };
  return (
    <ScrollBody>
      <StateMessage
        icon="document-text-outline"
        title={t('proposals.form.blockedTitle')}
        message={refusal ?? undefined}
        action={action}
      />
    </ScrollBody>
  );
}

type PrefilledFormProps = { job: ProposalJob; onSubmit: (terms: ProposalTerms) => Promise<void> };

/** An hourly proposal starts from the profile's rate, if that is in the job's currency. */
function PrefilledForm({ job, onSubmit }: PrefilledFormProps) {
  const isHourly = job.budget_type === 'hourly';
  const query = useQuery({ ...getFreelancerQuery(useCurrentUser().id), enabled: isHourly });
  const isReady = useHasBeenTrue(!query.isLoading);
  const rate = isHourly && query.data?.currency === job.currency ? query.data.hourly_rate : null;

  if (isReady) return <ProposalForm job={job} defaultHourlyRate={rate} onSubmit={onSubmit} />;
  return (
    <ScrollBody>
      <FormSkeleton />
    </ScrollBody>
  );
}
