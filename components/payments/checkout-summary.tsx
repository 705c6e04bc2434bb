import { useTranslation } from 'react-i18next';

import { Column, Divider } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Notice } from '@/components/ui/notice';
import type { Checkout } from '@/repositories/payment-repository';

type CheckoutProps = { checkout: Checkout };

export function EscrowRule({ checkout }: CheckoutProps) {
  const { t } = useTranslation();
  const message =
    checkout.weekly_limit_hours === null
      ? t('payments.fixedRule', { count: checkout.auto_release_days })
      : t('payments.hourlyRule');
  return <Notice tone="success" message={message} />;
}

export function CheckoutTotal({ checkout }: CheckoutProps) {
  const { t } = useTranslation();
  return (
    <SummaryRow isTotal label={t('payments.total')}>
      <Money showsCents variant="title" amount={checkout.total} currency={checkout.currency} />
    </SummaryRow>
  );
}

export function CheckoutSummary({ checkout }: CheckoutProps) {
  const { t } = useTranslation();
  const { amount, gateway_fee, currency, purpose, weekly_limit_hours } = checkout;
  const hoursLabel =
    purpose === 'top_up'
      ? t('payments.topUpAmount')
      : t('payments.weekHours', { count: weekly_limit_hours ?? 0 });

  return (
    <Column gap="sm">
      <SummaryRow label={checkout.milestone_title ?? hoursLabel}>
        <Money showsCents weight="regular" amount={amount} currency={currency} />
      </SummaryRow>
      <SummaryRow label={t('payments.gatewayFee')}>
        <Money showsCents weight="regular" amount={gateway_fee} currency={currency} />
      </SummaryRow>
      <Divider />
      <CheckoutTotal checkout={checkout} />
    </Column>
  );
}
