import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isNotFoundError } from '@/api/errors';
import { invalidateResources } from '@/api/query-client';
import { CaseRow, getCaseState } from '@/components/agent/case-row';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/choices';
import { Column, Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { TabScreen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useAction } from '@/components/ui/toast';
import { SPACING } from '@/constants/theme';
import { useAppMode } from '@/hooks/use-session';
import {
  claimCase,
  getCasesQuery,
  getQueuesQuery,
  type CaseQueue,
} from '@/repositories/agent-repository';

function openCase(caseId: string): void {
  router.push(`/agent/cases/${caseId}`);
}

export function QueuesScreen() {
  const { t } = useTranslation();
  const mode = useAppMode();
  const [chosenQueue, setChosenQueue] = useState<CaseQueue>();
  const { data: summaries } = useQuery(getQueuesQuery());
  const firstNonEmptyQueue = summaries?.find(({ open_count }) => open_count > 0)?.queue;
  const selectedQueue = chosenQueue ?? firstNonEmptyQueue ?? 'verification';
  const casesQuery = useInfiniteQuery(getCasesQuery(selectedQueue));
  const oldestDecidableCase = casesQuery.data?.find(
    (agentCase) => getCaseState(agentCase) === 'open' && !agentCase.reply_due_at,
  );
  const claim = useAction(async (caseId: string) => {
    await claimCase(caseId);
    openCase(caseId);
  });

  // The operator may have revoked the role, which changes the app's mode.
  const isAccessDenied = isNotFoundError(casesQuery.error);
  useEffect(() => {
    if (isAccessDenied) void invalidateResources(['me']);
  }, [isAccessDenied]);
  if (mode !== 'agent') return <Redirect href="/" />;

  return (
    <TabScreen title={t('common.tabs.queues')}>
      <PagedList
        header={
          <Row wraps>
            {summaries?.map(({ queue, open_count, claimed_count }) => (
              <Chip
                key={queue}
                label={t(claimed_count > 0 ? 'agent.queueLabelWithClaims' : 'agent.queueLabel', {
                  name: t(`agent.queues.${queue}`),
                  total: open_count,
                  claimed: claimed_count,
                })}
                isSelected={queue === selectedQueue}
                onPress={() => setChosenQueue(queue)}
              />
            ))}
          </Row>
        }
        query={casesQuery}
        onRefresh={() => invalidateResources(['agent'])}
        layout="rows"
        renderItem={(agentCase) => (
          <CaseRow agentCase={agentCase} onPress={() => openCase(agentCase.id)} />
        )}
        empty={
          <StateMessage
            icon="checkmark-done"
            tone="success"
            title={t('agent.emptyTitle')}
            message={t('agent.emptyBody')}
          />
        }
      />
      {oldestDecidableCase && (
        <Column style={styles.action}>
          <Button
            label={t('agent.claimOldest')}
            requiresNetwork
            isLoading={claim.isPending}
            onPress={() => claim.mutate(oldestDecidableCase.id)}
          />
        </Column>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
