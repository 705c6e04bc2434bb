import { useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContractMenu } from '@/components/contracts/contract-menu';
import { ContractOverview } from '@/components/contracts/contract-overview';
import { ContractSkeleton } from '@/components/contracts/contract-skeletons';
import { MilestoneFooter } from '@/components/contracts/milestone-footer';
import { MilestoneSheets } from '@/components/contracts/milestone-sheets';
import { useMilestoneActions } from '@/components/contracts/use-milestone-actions';
import { ContractTabs, useContractTab } from '@/components/timesheets/contract-tabs';
import { HourlySheets } from '@/components/timesheets/hourly-sheets';
import { TimesheetTab } from '@/components/timesheets/timesheet-tab';
import { useHourlyActions } from '@/components/timesheets/use-hourly-actions';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { getContractQuery, type Contract } from '@/repositories/contract-repository';

export function ContractScreen({ contractId }: { contractId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getContractQuery(contractId));

  return (
    <Screen>
      <Stack.Screen
        options={{ title: query.data?.type === 'hourly' ? query.data.title : t('contracts.title') }}
      />
      <QueryView query={query} skeleton={<ContractSkeleton />}>
        {(contract) => <ContractContent contract={contract} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

type ContractContentProps = { contract: Contract; onRefresh: () => Promise<unknown> };

function ContractContent({ contract, onRefresh }: ContractContentProps) {
  const actions = useMilestoneActions(contract.id);
  const hourlyActions = useHourlyActions(contract);
  const tab = useContractTab(contract);

  return (
    <>
      <ContractMenu contract={contract} actions={actions} hourlyItems={hourlyActions.menuItems} />
      {tab && <ContractTabs value={tab} />}
      {tab === 'timesheet' ? (
        <TimesheetTab contract={contract} actions={hourlyActions} />
      ) : (
        <ScrollBody onRefresh={onRefresh}>
          <ContractOverview contract={contract} actions={actions} />
        </ScrollBody>
      )}
      <MilestoneFooter contract={contract} actions={actions} />
      {actions.sheet && <MilestoneSheets contract={contract} {...actions.sheet} />}
      {tab && <HourlySheets contract={contract} actions={hourlyActions} />}
    </>
  );
}
