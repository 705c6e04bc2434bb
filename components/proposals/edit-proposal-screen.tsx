import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ProposalForm } from '@/components/proposals/proposal-form';
import { useHasBeenTrue } from '@/components/proposals/use-has-been-true';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { showSuccessToast } from '@/components/ui/toast';
import {
  editProposal,
  getProposalQuery,
  type Proposal,
  type ProposalTerms,
} from '@/repositories/proposal-repository';
import { navigateBack } from '@/utils/navigation';

export function EditProposalScreen({ proposalId }: { proposalId: string }) {
  const query = useQuery(getProposalQuery(proposalId));
  return (
    <Screen>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(proposal) => <ProposalEditor proposal={proposal} />}
      </QueryView>
    </Screen>
  );
}

function ProposalEditor({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const showsForm = useHasBeenTrue(proposal.allowed_actions.includes('edit'));

  async function saveProposal(terms: ProposalTerms) {
    await editProposal(proposal.id, terms);
    showSuccessToast(t('proposals.form.saved'));
    navigateBack();
  }

  if (showsForm) {
    return <ProposalForm job={proposal.job} proposal={proposal} onSubmit={saveProposal} />;
  }
  return (
    <ScrollBody>
      <StateMessage
        icon="lock-closed-outline"
        tone="neutral"
        title={t('proposals.form.lockedTitle')}
        action={{ label: t('common.actions.back'), onPress: navigateBack }}
      />
    </ScrollBody>
  );
}
