import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PaymentSheet } from '@/components/payments/payment-sheet';
import type { HourlyActions } from '@/components/timesheets/use-hourly-actions';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { QueryFallback } from '@/components/ui/query-view';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { showSuccessToast } from '@/components/ui/toast';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { formatDate } from '@/i18n/dates';
import type { Contract } from '@/repositories/contract-repository';
import {
  endHourlyContract,
  getTimesheetQuery,
  pauseContract,
} from '@/repositories/timesheet-repository';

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
