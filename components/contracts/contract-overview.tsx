import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OpenChatAction } from '@/components/chat/open-chat-button';
import { AmendmentCard } from '@/components/contracts/amendment-card';
import { ContractTitle, OtherPartyLink } from '@/components/contracts/contract-heading';
import { ContractTotals } from '@/components/contracts/contract-totals';
import { MilestoneTimeline } from '@/components/contracts/milestone-timeline';
import type { ContractActionProps } from '@/components/contracts/use-milestone-actions';
import { ContractPayments } from '@/components/payments/contract-payments';
import { ContractReviews } from '@/components/reviews/contract-reviews';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { formatDate } from '@/i18n/dates';
import { isContractClosed, type Contract } from '@/repositories/contract-repository';

export function ContractOverview({ contract, actions }: ContractActionProps) {
  return (
    <>
      <Card gap="sm">
        <ContractTitle contract={contract} />
        <Row>
          <OtherPartyLink contract={contract} />
          <OpenChatAction proposalId={contract.proposal_id} />
        </Row>
        <ContractTotals contract={contract} />
      </Card>
      <ContractNotice contract={contract} />
      {contract.status === 'completed' && <ContractReviews contractId={contract.id} />}
      {contract.amendments.map((amendment) => (
        <AmendmentCard
          key={amendment.id}
          amendment={amendment}
          contract={contract}
          actions={actions}
        />
      ))}
      {contract.type === 'fixed' && <MilestoneTimeline contract={contract} actions={actions} />}
      {contract.role === 'employer' && <ContractPayments contractId={contract.id} />}
    </>
  );
}

function ContractNotice({ contract }: { contract: Contract }) {
  const { t } = useTranslation();
  if (contract.status === 'awaiting_payment') {
    return (
      <Notice tone="warning" message={t('contracts.notices.awaitPayment')}>
        <Button
          isCompact
          label={t('contracts.actions.viewProposal')}
          onPress={() => router.push(`/proposals/${contract.proposal_id}`)}
        />
      </Notice>
    );
  }
  if (contract.ended_at && !isContractClosed(contract)) {
    return <Notice tone="warning" message={t('timesheets.notices.ending')} />;
  }
  if (contract.ended_at) {
    const isCompleted = contract.status === 'completed';
    return (
      <Notice
        tone={isCompleted ? 'success' : 'neutral'}
        icon={isCompleted ? 'checkmark-circle' : 'close-circle-outline'}
        message={t(isCompleted ? 'contracts.notices.completed' : 'contracts.notices.cancelled', {
          date: formatDate(contract.ended_at),
        })}
      />
    );
  }
  if (contract.next_step?.kind !== 'await_funding') return null;
  const title = contract.next_step.milestone_title;
  return <Notice tone="warning" message={t('contracts.notices.awaitFunding', { title })} />;
}
