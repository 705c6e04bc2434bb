import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ReportEvidence } from '@/components/moderation/report-evidence';
import { SanctionHeading } from '@/components/moderation/sanction-heading';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { QueryFallback } from '@/components/ui/query-view';
import { UserText } from '@/components/ui/text';
import { showSuccessToast } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { AgentCase } from '@/repositories/agent-repository';
import {
  getCaseSanctionsQuery,
  getReportCaseQuery,
  reverseSanction,
  type SanctionReversal,
} from '@/repositories/moderation-repository';

/** The decisions against a ticket's user, which the agent who holds the ticket can reverse. */
export function AppealReview({ agentCase }: { agentCase: AgentCase }) {
  const { id: caseId, subject_id: ticketId } = agentCase;
  const { t } = useTranslation();
  const query = useQuery(getCaseSanctionsQuery(caseId));
  if (query.isError) return <QueryFallback query={query} />;
  if (!query.data?.length) return null;

  async function reverseAndRefetch(sanctionId: string, action: SanctionReversal) {
    await reverseSanction(caseId, sanctionId, action);
    await query.refetch();
    showSuccessToast(t('agent.decided'));
  }

  return (
    <>
      {query.data.some((sanction) => sanction.appeal_ticket_id === ticketId) && (
        <AppealEvidence caseId={caseId} />
      )}
      <Section title={t('moderation.appeal.title')}>
        {query.data.map((sanction) => (
          <Card key={sanction.id}>
            <SanctionHeading sanction={sanction} />
            <UserText variant="detail">{sanction.reason}</UserText>
            {sanction.appeal_ticket_id !== ticketId && (
              <Card variant="inset" gap="xs">
                <UserText variant="detail" weight="medium">
                  {sanction.title}
                </UserText>
                <UserText variant="detail">{sanction.text}</UserText>
              </Card>
            )}
            {sanction.reversals.map((action) => (
              <ReversalButton
                key={action}
                action={action}
                onConfirm={() => reverseAndRefetch(sanction.id, action)}
              />
            ))}
          </Card>
        ))}
      </Section>
    </>
  );
}

function AppealEvidence({ caseId }: { caseId: string }) {
  const query = useQuery(getReportCaseQuery(caseId));
  return query.data ? <ReportEvidence item={query.data} /> : <QueryFallback query={query} />;
}

type ReversalButtonProps = { action: SanctionReversal; onConfirm: () => Promise<void> };

function ReversalButton({ action, onConfirm }: ReversalButtonProps) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const label = t(`moderation.appeal.actions.${action}`);
  return (
    <>
      <Button variant="secondary" isCompact label={label} onPress={confirmation.open} />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={label}
        message={t(`moderation.appeal.consequences.${action}`)}
        confirmLabel={label}
        onConfirm={onConfirm}
      />
    </>
  );
}
