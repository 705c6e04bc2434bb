import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '@/api/query-client';
import { CaseRow } from '@/components/agent/case-row';
import { QUEUES } from '@/components/agent/queues';
import { Chip, ChipBar } from '@/components/ui/choices';
import { PagedList } from '@/components/ui/paged-list';
import { TabScreen, Toolbar } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { getCasesQuery, getQueuesQuery, type CaseQueue } from '@/repositories/agent-repository';

export function QueuesScreen() {
  const { t } = useTranslation();
  const [selectedQueue, setSelectedQueue] = useState<CaseQueue>('verification');
  const { data: summaries } = useQuery(getQueuesQuery());
  const casesQuery = useInfiniteQuery(getCasesQuery(selectedQueue));

  return (
    <TabScreen title={t('common.tabs.queues')}>
      <Toolbar>
        <ChipBar>
          {summaries?.map(({ queue, open_count }) => (
            <Chip
              key={queue}
              icon={QUEUES[queue].icon}
              label={`${t(`agent.queues.${queue}`)} (${open_count})`}
              isSelected={queue === selectedQueue}
              onPress={() => setSelectedQueue(queue)}
            />
          ))}
        </ChipBar>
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
