import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineGuard } from '@/components/contracts/use-milestone-actions';
import { PaymentSheet } from '@/components/payments';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import type { MenuItem } from '@/components/ui/overflow-menu';
import { QueryFallback } from '@/components/ui/query-view';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { formatDate } from '@/i18n/dates';
import type { Contract } from '@/repositories/contract-repository';
import {
  endHourlyContract,
  getTimesheetQuery,
  pauseContract,
  resumeContract,
} from '@/repositories/timesheet-repository';

type SheetName = 'topUp' | 'pause' | 'end';

export type HourlyActions = ReturnType<typeof useHourlyActions>;

/** The actions on a whole hourly contract. `HourlySheets` renders their sheets. */
export function useHourlyActions(contract: Contract) {
  const { t } = useTranslation();
  const guardOffline = useOfflineGuard();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const resumeAction = useAction(async () => {
    await resumeContract(contract.id);
    showSuccessToast(t('timesheets.resume.success'));
  });
  const resume = () => resumeAction.mutate();
  const openTopUp = () => setSheetName('topUp');

  const itemsByAction: Partial<Record<Contract['allowed_actions'][number], MenuItem>> = {
    top_up: { title: t('timesheets.topUp'), icon: 'card-outline', onPress: openTopUp },
    pause: {
      title: t('timesheets.pause.action'),
      icon: 'pause-circle-outline',
      tone: 'warning',
      onPress: () => setSheetName('pause'),
    },
    resume: { title: t('timesheets.resume.action'), icon: 'play-circle-outline', onPress: resume },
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
      .map(guardOffline),
    sheetName,
    closeSheet: () => setSheetName(null),
    openTopUp,
    resume,
    isResuming: resumeAction.isPending,
  };
}

export function HourlySheets({
  contract,
  actions,
}: {
  contract: Contract;
  actions: HourlyActions;
}) {
  const { t } = useTranslation();
  const sendWithKey = useIdempotencyKey();
  const { sheetName, closeSheet } = actions;
  const requests = {
    pause: () => pauseContract(contract.id),
    end: () => sendWithKey((key) => endHourlyContract(contract.id, key)),
  };

  async function confirmAction(name: keyof typeof requests) {
    await requests[name]();
    showSuccessToast(t(`timesheets.${name}.success`));
  }

  return (
    <>
      <PaymentSheet
        target={sheetName === 'topUp' ? { contractId: contract.id } : null}
        onClose={closeSheet}
      />
      {(['pause', 'end'] as const).map((name) => (
        <ConfirmSheet
          key={name}
          isOpen={sheetName === name}
          onClose={closeSheet}
          title={t(`timesheets.${name}.title`)}
          message={t(`timesheets.${name}.message`)}
          confirmLabel={t(`timesheets.${name}.action`)}
          cancelLabel={t('contracts.actions.goBack')}
          isDestructive={name === 'end'}
          onConfirm={() => confirmAction(name)}
        >
          <EscrowBreakdown
            contract={contract}
            unreservedLabel={t(`timesheets.${name}.unreserved`)}
          />
        </ConfirmSheet>
      ))}
    </>
  );
}

function EscrowBreakdown({
  contract,
  unreservedLabel,
}: {
  contract: Contract;
  unreservedLabel: string;
}) {
  const { t } = useTranslation();
  // A running timer changes the amounts, so they are fetched again when the sheet opens.
  const query = useQuery({ ...getTimesheetQuery(contract.id), staleTime: 0 });
  const timesheet = query.data;
  if (!timesheet) return <QueryFallback query={query} skeleton={<CardsSkeleton count={1} />} />;

  return (
    <Card variant="inset" gap="sm">
      <SummaryRow label={t('timesheets.reserved')}>
        <Money amount={timesheet.reserved_amount} currency={contract.currency} />
      </SummaryRow>
      {timesheet.last_payout_date && (
        <SummaryRow label={t('timesheets.lastPayout')}>
          {formatDate(timesheet.last_payout_date)}
        </SummaryRow>
      )}
      <SummaryRow label={unreservedLabel}>
        <Money amount={timesheet.unreserved_amount} currency={contract.currency} />
      </SummaryRow>
    </Card>
  );
}
