import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/choices';
import { Toolbar } from '@/components/ui/screen';
import { isContractClosed, type Contract } from '@/repositories/contract-repository';

const TAB_NAMES = ['overview', 'timesheet'] as const;

type TabName = (typeof TAB_NAMES)[number];

/** The route's `tab` parameter. A contract without a timesheet has none. */
export function useContractTab(contract: Contract): TabName | null {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  if (contract.type !== 'hourly' || !contract.started_at) return null;
  const defaultTab = isContractClosed(contract) ? 'overview' : 'timesheet';
  return TAB_NAMES.find((name) => name === tab) ?? defaultTab;
}

export function ContractTabs({ value }: { value: TabName }) {
  const { t } = useTranslation();

  return (
    <Toolbar>
      <SegmentedControl
        options={TAB_NAMES.map((name) => ({ value: name, label: t(`timesheets.tabs.${name}`) }))}
        value={value}
        onChange={(tab) => router.setParams({ tab })}
      />
    </Toolbar>
  );
}
