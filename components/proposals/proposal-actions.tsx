import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OpenChatButton } from '@/components/chat/open-chat-button';
import { Button, IconAction } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { SIZES } from '@/constants/theme';
import { sendProposalAction, type Proposal } from '@/repositories/proposal-repository';

type ProposalActionsProps = { proposal: Proposal; onHire: () => void; isCompact?: boolean };

/** The caller's main action on a proposal, beside its chat. */
export function ProposalActions({ proposal, onHire, isCompact }: ProposalActionsProps) {
  const { t } = useTranslation();
  const { allowed_actions: actions, contract_id: contractId } = proposal;
  return (
    <Row wraps align="flex-start">
      {actions.includes('hire') && (
        <Button
          label={t('proposals.actions.hire')}
          isCompact={isCompact}
          grows
          requiresNetwork
          onPress={onHire}
        />
      )}
      {actions.includes('edit') && (
        <Button
          label={t('proposals.actions.edit')}
          isCompact={isCompact}
          grows
          requiresNetwork
          onPress={() => router.push(`/proposals/${proposal.id}/edit`)}
        />
      )}
      {contractId && (
        <Button
          label={t('proposals.actions.openContract')}
          isCompact={isCompact}
          grows
          onPress={() => router.push(`/contracts/${contractId}`)}
        />
      )}
      <OpenChatButton proposalId={proposal.id} isCompact={isCompact} grows />
      <ShortlistToggle proposal={proposal} isCompact={isCompact} />
    </Row>
  );
}

function ShortlistToggle({ proposal, isCompact }: Omit<ProposalActionsProps, 'onHire'>) {
  const { t } = useTranslation();
  const action = proposal.is_shortlisted ? 'unshortlist' : 'shortlist';
  const toggle = useAction(async () => {
    await sendProposalAction(proposal.id, action);
    showSuccessToast(t(`proposals.received.${action}ed`));
  });

  if (!proposal.allowed_actions.includes(action)) return null;
  return (
    <Column justify="center" style={!isCompact && styles.buttonHeight}>
      <IconAction
        icon={proposal.is_shortlisted ? 'bookmark' : 'bookmark-outline'}
        label={t(`proposals.actions.${action}`)}
        isDisabled={toggle.isPending}
        onPress={toggle.mutate}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ buttonHeight: { minHeight: SIZES.button } });
