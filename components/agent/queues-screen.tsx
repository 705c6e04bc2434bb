import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '@/api/query-client';
import { CaseRow } from '@/components/agent/case-row';
import { QUEUES } from '@/components/agent/queues';
import { Chip } from '@/components/ui/choices';
import { Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { TabScreen, Toolbar } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { getCasesQuery, getQueuesQuery, type CaseQueue } from '@/repositories/agent-repository';

export function QueuesScreen() {
  const { t } = useTranslation();
  const [chosenQueue, setChosenQueue] = useState<CaseQueue>();
  const { data: summaries } = useQuery(getQueuesQuery());
  const firstNonEmptyQueue = summaries?.find(({ open_count }) => open_count > 0)?.queue;
  const selectedQueue = chosenQueue ?? firstNonEmptyQueue ?? 'verification';
  const casesQuery = useInfiniteQuery(getCasesQuery(selectedQueue));

  return (
    <TabScreen title={t('common.tabs.queues')}>
      <Toolbar>
        <Row wraps>
          {summaries?.map(({ queue, open_count }) => (
            <Chip
              key={queue}
              icon={QUEUES[queue].icon}
              label={`${t(`agent.queues.${queue}`)} (${open_count})`}
              isSelected={queue === selectedQueue}
              onPress={() => setChosenQueue(queue)}
            />
          ))}
        </Row>
      </Toolbar>
      <PagedList
        query={casesQuery}
        onRefresh={() => invalidateResources(['agent'])}
        layout="rows"
        renderItem={(agentCase) => (
          <CaseRow
            agentCase={agentCase}
            onPress={() => router.push(`/agent/cases/${agentCase.id}`)}
          />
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
    </TabScreen>
  );
}
