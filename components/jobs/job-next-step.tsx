import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { Job } from '@/repositories/job-repository';
import { getJobProposalsQuery } from '@/repositories/proposal-repository';

/** The owner's main action on a published job: invite, review the proposals or open the contract. */
export function JobNextStep({ job }: { job: Job }) {
  const { t } = useTranslation();
  // The hired proposal is the only active one of a filled job.
  const { data: activeProposals } = useInfiniteQuery({
    ...getJobProposalsQuery(job.id, { sort: 'newest', group: 'active' }),
    enabled: job.status === 'filled',
  });
  const contractId = activeProposals?.find((proposal) => proposal.contract_id)?.contract_id;

  if (contractId) {
    return (
      <Button
        label={t('proposals.actions.openContract')}
        onPress={() => router.push(`/contracts/${contractId}`)}
      />
    );
  }
  if (job.proposal_count > 0) {
    return (
      <Button
        label={t('jobs.actions.viewProposals')}
        onPress={() => router.push(`/jobs/${job.id}/proposals`)}
      />
    );
  }
  if (job.status !== 'open') return null;
  return (
    <Button
      icon="person-add-outline"
      label={t('jobs.actions.inviteFreelancers')}
      onPress={() => router.push('/directory')}
    />
  );
}
