import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { describeRefusal } from '@/components/proposals/descriptions';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Footer } from '@/components/ui/screen';
import { useOptionalUser } from '@/hooks/use-session';
import { getEligibilityQuery } from '@/repositories/proposal-repository';

type JobProposalActionProps = { job: Pick<Schemas['Job'], 'id' | 'status'> };

/** The footer of a job's screen, for everyone except its employer. */
export function JobProposalAction({ job }: JobProposalActionProps) {
  const { t } = useTranslation();
  const isSignedIn = useOptionalUser() !== null;
  const { data: eligibility } = useQuery({ ...getEligibilityQuery(job.id), enabled: isSignedIn });
  const refusal = eligibility && describeRefusal(eligibility);
  const proposalId = eligibility?.proposal_id;

  if (proposalId) {
    return (
      <Footer>
        <Notice icon="checkmark-circle" message={t('proposals.errors.duplicate_proposal')} />
        <Button
          label={t('proposals.actions.openOwn')}
          variant="secondary"
          onPress={() => router.push(`/proposals/${proposalId}`)}
        />
      </Footer>
    );
  }
  if (job.status !== 'open') return null;
  return (
    <Footer>
      {refusal ? (
        <Notice tone="neutral" message={refusal} />
      ) : (
        <Button
          label={t(isSignedIn ? 'proposals.actions.propose' : 'proposals.actions.signInToPropose')}
          requiresNetwork
          onPress={() => router.push(isSignedIn ? `/jobs/${job.id}/propose` : '/sign-in')}
        />
      )}
    </Footer>
  );
}
