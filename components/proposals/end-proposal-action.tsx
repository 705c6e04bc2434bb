import { useTranslation } from 'react-i18next';

import { TermsPanel } from '@/components/proposals/terms-panel';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showSuccessToast } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { sendProposalAction, type Proposal } from '@/repositories/proposal-repository';

const SUCCESS_KEYS = {
  withdraw: 'proposals.detail.withdrawn',
  decline: 'proposals.detail.declined',
} as const;

/** Withdraws the proposal for its author, or declines it for the employer, after confirmation. */
export function EndProposalAction({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const action = proposal.is_author ? 'withdraw' : 'decline';
  const label = t(`proposals.actions.${action}`);

  async function endProposal() {
    await sendProposalAction(proposal.id, action);
    showSuccessToast(t(SUCCESS_KEYS[action]));
  }

  return (
    <>
      {proposal.allowed_actions.includes(action) && (
        <Button label={label} variant="danger" requiresNetwork onPress={sheet.open} />
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`proposals.detail.${action}Title`)}
        message={t(`proposals.detail.${action}Body`, { name: proposal.freelancer.name })}
        confirmLabel={label}
        isDestructive
        onConfirm={endProposal}
      >
        <TermsPanel proposal={proposal} />
      </ConfirmSheet>
    </>
  );
}
