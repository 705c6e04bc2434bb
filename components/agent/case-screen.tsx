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
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useAction } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDateTime } from '@/i18n/dates';
import {
  claimCase,
  getCaseQuery,
  unclaimCase,
  type AgentCase,
} from '@/repositories/agent-repository';

// Each opened file and thumbnail adds a record.
const COLLAPSED_RECORD_COUNT = 3;

export function CaseScreen({ caseId }: { caseId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getCaseQuery(caseId));
  const title = query.data ? t(`agent.queues.${query.data.queue}`) : t('agent.caseTitle');
  return (
    <Screen>
      <Stack.Screen options={{ title }} />
      <QueryView query={query}>
        {(agentCase) => (
          <ScrollBody onRefresh={query.refetch}>
            <RowGroup>
              <CaseRow agentCase={agentCase} />
            </RowGroup>
            <CaseBody agentCase={agentCase} />
            <CaseHistory records={agentCase.history} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function CaseBody({ agentCase }: { agentCase: AgentCase }) {
  const { t } = useTranslation();
  const claim = useAction(() => claimCase(agentCase.id));
  const { Review } = QUEUES[agentCase.queue];

  switch (getCaseState(agentCase)) {
    case 'closed':
      return <Notice tone="neutral" message={t('agent.closedNotice')} />;
    case 'taken':
      return (
        <Notice tone="neutral" message={t('agent.takenNotice', { name: agentCase.agent_name })} />
      );
    case 'open':
      return (
        <>
          <Notice icon="lock-closed-outline" message={t('agent.claimNotice')} />
          <Button
            label={t('agent.claim')}
            requiresNetwork
            isLoading={claim.isPending}
            onPress={claim.mutate}
          />
        </>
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
