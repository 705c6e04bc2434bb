import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineGuard } from '@/components/contracts/use-offline-guard';
import type { MenuItem } from '@/components/ui/overflow-menu';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import type { Contract } from '@/repositories/contract-repository';
import { resumeContract } from '@/repositories/timesheet-repository';

type SheetName = 'topUp' | 'pause' | 'end';

export type HourlyActions = ReturnType<typeof useHourlyActions>;

/** The actions on a whole hourly contract. `HourlySheets` renders their sheets. */
export function useHourlyActions(contract: Contract) {
  const { t } = useTranslation();
  const disableIfOffline = useOfflineGuard();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const resumeAction = useAction(async () => {
    await resumeContract(contract.id);
    showSuccessToast(t('timesheets.resume.success'));
  });
  const requestResume = () => resumeAction.mutate();
  const openTopUp = () => setSheetName('topUp');

  const itemsByAction: Partial<Record<Contract['allowed_actions'][number], MenuItem>> = {
    top_up: { title: t('timesheets.topUp'), icon: 'card-outline', onPress: openTopUp },
    pause: {
      title: t('timesheets.pause.action'),
      icon: 'pause-circle-outline',
      tone: 'warning',
      onPress: () => setSheetName('pause'),
    },
    resume: {
      title: t('timesheets.resume.action'),
      icon: 'play-circle-outline',
      onPress: requestResume,
    },
    end_hourly: {
      title: t('timesheets.end.action'),
      icon: 'stop-circle-outline',
      tone: 'danger',
      onPress: () => setSheetName('end'),
    },
  };

  return {
    menuItems: contract.allowed_actions
      .flatMap((name) => itemsByAction[name] ?? [])
      .map(disableIfOffline),
    sheetName,
    closeSheet: () => setSheetName(null),
    openTopUp,
    requestResume,
    isResuming: resumeAction.isPending,
  };
}
