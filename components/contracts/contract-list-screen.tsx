import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ContractCard } from '@/components/contracts/contract-card';
import { ContractListSkeleton } from '@/components/contracts/contract-skeletons';
import { SegmentedControl } from '@/components/ui/choices';
import { PagedList } from '@/components/ui/paged-list';
import { TabScreen, Toolbar } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useCurrentUser } from '@/hooks/use-session';
import { getContractsQuery } from '@/repositories/contract-repository';

const FILTERS = ['ongoing', 'completed', 'cancelled'] as const;

type Filter = (typeof FILTERS)[number];

const STATUSES_BY_FILTER: Record<Filter, Schemas['ContractStatus'][]> = {
  ongoing: ['active', 'paused', 'disputed'],
  completed: ['completed'],
  cancelled: ['cancelled'],
};

export function ContractListScreen() {
  const { t } = useTranslation();
  const role = useCurrentUser().active_role;
  const [filter, setFilter] = useState<Filter>('ongoing');
  const query = useInfiniteQuery(getContractsQuery({ role, status: STATUSES_BY_FILTER[filter] }));

  return (
    <TabScreen title={t('common.tabs.contracts')}>
      <Toolbar>
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`contracts.list.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </Toolbar>
      <PagedList
        key={filter}
        query={query}
        skeleton={<ContractListSkeleton />}
        renderItem={(contract) => <ContractCard contract={contract} />}
        empty={<EmptyContractList filter={filter} role={role} />}
      />
    </TabScreen>
  );
}

function EmptyContractList({ filter, role }: { filter: Filter; role: Schemas['Role'] }) {
  const { t } = useTranslation();
  const title = t(`contracts.list.empty.${filter}`);
  if (filter !== 'ongoing') {
    return <StateMessage icon="briefcase-outline" tone="neutral" title={title} />;
  }
  return (
    <StateMessage
      icon="briefcase-outline"
      title={title}
      message={t(`contracts.list.start.${role}.message`)}
      action={{
        label: t(`contracts.list.start.${role}.action`),
        onPress: () => router.navigate(role === 'employer' ? '/my-jobs' : '/jobs'),
      }}
    />
  );
}
