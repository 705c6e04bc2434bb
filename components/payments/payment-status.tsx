import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describePaymentSource } from '@/components/payments/payment-source';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Notice } from '@/components/ui/notice';
import { Spinner } from '@/components/ui/spinner';
import { StateMessage } from '@/components/ui/state-message';
import { useAction } from '@/components/ui/toast';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatMoney } from '@/i18n/money';
import { getContractQuery } from '@/repositories/contract-repository';
import { cancelPayment, type Payment } from '@/repositories/payment-repository';

/** A resumed payment can be for another proposal than the one that opened the sheet. */
function PayeeRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { data: contract } = useQuery(getContractQuery(payment.contract_id));
  return <SummaryRow label={t('payments.payee')}>{contract?.freelancer.name ?? '—'}</SummaryRow>;
}

type PaymentPendingProps = { payment: Payment; onOpenPage: (url: string) => void };

export function PaymentPending({ payment, onOpenPage }: PaymentPendingProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancellation = useAction(() => cancelPayment(payment.id));
  const amount = formatMoney(payment.total, payment.currency, { showsCents: true });
  const payeeCard = (
    <Card variant="inset">
      <PayeeRow payment={payment} />
    </Card>
  );

  if (!payment.action_url) {
    return (
      <>
        <StateMessage
          icon="hourglass-outline"
          tone="warning"
          title={t('payments.confirming.title')}
          message={t('payments.confirming.body', { amount })}
        />
        {payeeCard}
        {isOnline ? (
          <Spinner />
        ) : (
          <Notice
            tone="neutral"
            icon="cloud-offline-outline"
            message={t('payments.confirming.offline')}
          />
        )}
        <Notice icon="notifications-outline" message={t('payments.confirming.note')} />
      </>
    );
  }

  const messageKey = payment.method === 'applepay' ? 'applepay' : 'card';
  return (
    <>
      <StateMessage
        icon="shield-checkmark-outline"
        title={t('payments.actionRequired.title')}
        message={t(`payments.actionRequired.${messageKey}`, { amount })}
      />
      {payeeCard}
      <Button
        icon="open-outline"
        label={t('payments.actions.openPage')}
        requiresNetwork
        onPress={() => onOpenPage(payment.action_url)}
      />
      <Button
        isCompact
        variant="plain"
        label={t('payments.actions.cancelPayment')}
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
    </>
  );
}

export function PaymentSuccess({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();

  function openContract() {
    onClose();
    // The proposal screens no longer apply, so Back from the contract skips them.
    if (router.canDismiss()) router.dismissAll();
    router.navigate(`/contracts/${payment.contract_id}`);
  }

  return (
    <>
      <StateMessage
        icon="checkmark"
        tone="success"
        title={t(`payments.success.${payment.purpose}`)}
        message={t('payments.success.body', {
          amount: formatMoney(payment.amount, payment.currency),
        })}
      />
      <Card variant="inset" gap="sm">
        <PayeeRow payment={payment} />
        <SummaryRow label={t('payments.methodLabel')}>{describePaymentSource(payment)}</SummaryRow>
        <SummaryRow label={t('payments.success.paid')}>
          <Money showsCents amount={payment.total} currency={payment.currency} />
        </SummaryRow>
      </Card>
      {payment.purpose === 'hire' ? (
        <Button label={t('payments.actions.viewContract')} onPress={openContract} />
      ) : (
        <Button label={t('common.actions.done')} onPress={onClose} />
      )}
    </>
  );
}
