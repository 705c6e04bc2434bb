import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { CaseRow, getCaseState } from '@/components/agent/case-row';
import { QUEUES } from '@/components/agent/queues';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { StateMessage } from '@/components/ui/state-message';
import { useAction } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDateTime } from '@/i18n/dates';
import { claimCase, getCaseQuery, unclaimCase } from '@/repositories/agent-repository';
import { navigateBack } from '@/utils/navigation';

// Each opened file and thumbnail adds a record.
const COLLAPSED_RECORD_COUNT = 3;

export function CaseScreen({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getCaseQuery(caseId));
  const title = query.data ? t(`agent.caseTitles.${query.data.queue}`) : t('agent.caseTitle');
  return (
    <Screen>
      <Stack.Screen options={{ title }} />
      <QueryView query={query} skeleton={<RowsSkeleton count={1} />}>
        {(agentCase) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <RowGroup>
                <CaseRow agentCase={agentCase} />
              </RowGroup>
              <CaseBody agentCase={agentCase} />
              <CaseHistory records={agentCase.history} />
            </ScrollBody>
            {getCaseState(agentCase) === 'open' && <ClaimFooter caseId={agentCase.id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function CaseBody({ agentCase }: { agentCase: Schemas['CaseDetail'] }) {
  const { t } = useTranslation();
  const { icon, Review } = QUEUES[agentCase.queue];
  const expiresAt = agentCase.claim_expires_at;
  const backAction = {
    label: t('common.actions.back'),
    variant: 'secondary',
    onPress: navigateBack,
  } as const;

  switch (getCaseState(agentCase)) {
    case 'closed':
      return (
        <StateMessage
          icon="checkmark-done"
          tone="neutral"
          title={t('agent.closedTitle')}
          message={t(agentCase.outcome ? 'agent.closedNotice' : 'agent.cancelledNotice')}
          action={backAction}
        />
      );
    case 'taken':
      return (
        <StateMessage
          icon="person-outline"
          tone="neutral"
          title={t('agent.takenNotice', { name: agentCase.agent_name })}
          message={
            expiresAt ? t('agent.takeoverNotice', { time: formatDateTime(expiresAt) }) : undefined
          }
          action={backAction}
        />
      );
    case 'open':
      return (
        <StateMessage icon={icon} title={t('agent.claimTitle')} message={t('agent.claimNotice')} />
      );
    case 'mine':
      return (
        <>
          <Review agentCase={agentCase} />
          <UnclaimButton caseId={agentCase.id} />
        </>
      );
  }
}

function ClaimFooter({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const claim = useAction(() => claimCase(caseId));
  return (
    <Footer>
      <Button
        label={t('agent.claim')}
        requiresNetwork
        isLoading={claim.isPending}
        onPress={claim.mutate}
      />
    </Footer>
  );
}

function UnclaimButton({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Button variant="plain" label={t('agent.unclaim')} requiresNetwork onPress={sheet.open} />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('agent.unclaim')}
        message={t('agent.unclaimNotice')}
        confirmLabel={t('agent.confirmUnclaim')}
        onConfirm={() => unclaimCase(caseId)}
      />
    </>
  );
}

function CaseHistory({ records }: { records: Schemas['AuditRecord'][] }) {
  const { t } = useTranslation();
  const expansion = useDisclosure();
  const shownRecords = expansion.isOpen ? records : records.slice(0, COLLAPSED_RECORD_COUNT);
  if (records.length === 0) return null;
  return (
    <Section title={t('agent.history')}>
      <RowGroup>
        {shownRecords.map((record) => (
          <ListRow
            key={record.id}
            title={t(`agent.auditActions.${record.action}`)}
            subtitle={`${formatDateTime(record.created_at)} · ${record.actor_name}`}
          />
        ))}
      </RowGroup>
      {shownRecords.length < records.length && (
        <Button
          variant="plain"
          isCompact
          label={t('common.actions.showMore')}
          onPress={expansion.open}
        />
      )}
    </Section>
  );
}
