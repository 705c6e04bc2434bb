import { useTranslation } from 'react-i18next';

import { MilestoneTerms } from '@/components/contracts/milestone-terms';
import type { ContractActionProps } from '@/components/contracts/use-milestone-actions';
import { StatusPill } from '@/components/ui/badges';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Column, Row } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDate } from '@/i18n/dates';
import { answerAmendment, type Amendment } from '@/repositories/contract-repository';

type AmendmentCardProps = ContractActionProps & { amendment: Amendment };

export function AmendmentCard({ amendment, contract, actions }: AmendmentCardProps) {
  const { t } = useTranslation();
  const acceptSheet = useDisclosure();
  const milestone = contract.milestones.find(({ id }) => id === amendment.milestone_id);
  const isOwn = amendment.allowed_actions.includes('retract');
  const negativeAnswer = isOwn ? 'retract' : 'decline';
  const title = t(`contracts.amendments.kinds.${amendment.kind}`);
  const description = t(`contracts.amendments.descriptions.${amendment.kind}`, {
    date: formatDate(amendment.due_date),
    currentDate: milestone && formatDate(milestone.due_date),
  });

  async function sendAnswer(answer: 'accept' | 'decline' | 'retract') {
    await answerAmendment(amendment.id, answer);
    showSuccessToast(t(`contracts.amendments.success.${answer}`));
  }

  const refusal = useAction(() => sendAnswer(negativeAnswer));

  function startAcceptance() {
    if (milestone && amendment.allowed_actions.includes('refund')) {
      actions.startAction('refund', milestone);
    } else {
      acceptSheet.open();
    }
  }

  return (
    <Card gap="sm">
      <Row wraps justify="space-between">
        <Text variant="detail" weight="semibold" color="secondary">
          {title}
        </Text>
        <StatusPill
          label={t(
            isOwn ? 'contracts.amendments.awaitingOther' : 'contracts.amendments.awaitingYou',
          )}
          tone={isOwn ? 'neutral' : 'warning'}
        />
      </Row>
      <Column>
        <MilestoneTerms milestone={amendment} currency={contract.currency} />
        <Text variant="detail" color="secondary">
          {description}
        </Text>
      </Column>
      {amendment.reason ? (
        <Card variant="inset">
          <UserText variant="detail">{amendment.reason}</UserText>
        </Card>
      ) : null}
      <Row wraps align="flex-start">
        {!isOwn && (
          <Button
            grows
            isCompact
            requiresNetwork
            label={t('contracts.amendments.accept')}
            onPress={startAcceptance}
          />
        )}
        <Button
          grows
          isCompact
          requiresNetwork
          variant="secondary"
          label={t(`contracts.amendments.${negativeAnswer}`)}
          isLoading={refusal.isPending}
          onPress={refusal.mutate}
        />
      </Row>
      <ConfirmSheet
        isOpen={acceptSheet.isOpen}
        onClose={acceptSheet.close}
        title={title}
        message={description}
        confirmLabel={t('contracts.amendments.confirmAccept')}
        cancelLabel={t('contracts.actions.goBack')}
        onConfirm={() => sendAnswer('accept')}
      >
        <Card variant="inset">
          <MilestoneTerms milestone={amendment} currency={contract.currency} />
        </Card>
      </ConfirmSheet>
    </Card>
  );
}
