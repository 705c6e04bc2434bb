import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { describePaymentSource } from '@/components/payments/payment-source';
import { StatusPill } from '@/components/ui/badges';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { TrailingColumn } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { QueryFallback } from '@/components/ui/query-view';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { formatDate } from '@/i18n/dates';
import { getContractPaymentsQuery, type Payment } from '@/repositories/payment-repository';

type Refund = Schemas['Refund'];

const STATUS_TONES: Record<Payment['status'] | Refund['status'], Tone> = {
  initiated: 'warning',
  succeeded: 'success',
  failed: 'danger',
  refunded: 'neutral',
  pending: 'warning',
  sent_to_card: 'success',
  sent_to_wallet: 'success',
};

function hasReceipt({ status }: Payment | Refund): boolean {
  return status !== 'initiated' && status !== 'failed' && status !== 'pending';
}

function createReceiptHandler(source: Payment | Refund) {
  return hasReceipt(source) ? () => router.push(`/documents/${source.id}`) : undefined;
}

/** A contract's payments, each followed by its refunds. Only the employer can read them. */
export function ContractPayments({ contractId }: { contractId: string }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getContractPaymentsQuery(contractId));
  const isUnavailableOffline = !query.data && query.isPaused;
  if (isUnavailableOffline || query.data?.length === 0) return null;

  return (
    <Section title={t('payments.history.title')}>
      {query.data ? (
        <RowGroup>
          {query.data.flatMap((payment) => [
            <PaymentRow key={payment.id} payment={payment} />,
            ...payment.refunds.map((refund) => (
              <RefundRow key={refund.id} refund={refund} currency={payment.currency} />
            )),
          ])}
        </RowGroup>
      ) : (
        <QueryFallback query={query} skeleton={<RowsSkeleton count={1} />} />
      )}
      {query.data?.some(hasReceipt) && (
        <Text variant="caption" color="secondary">
          {t('documents.receiptHint')}
        </Text>
      )}
      {query.hasNextPage && (
        <Button
          isCompact
          variant="plain"
          label={t('common.actions.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}

function PaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const { status, total, currency } = payment;
  const isFailed = status === 'failed';
  return (
    <ListRow
      icon="card-outline"
      tone={isFailed ? 'neutral' : 'primary'}
      title={payment.milestone_title || t('payments.history.weekPayment')}
      subtitle={`${formatDate(payment.created_at)} · ${describePaymentSource(payment)}`}
      onPress={createReceiptHandler(payment)}
      trailing={
        <TrailingColumn gap="xs">
          <Money amount={total} currency={currency} color={isFailed ? 'secondary' : 'text'} />
          <StatusPill
            label={t(`payments.history.statuses.${status}`)}
            tone={STATUS_TONES[status]}
          />
        </TrailingColumn>
      }
    />
  );
}

function RefundRow({ refund, currency }: { refund: Refund; currency: Payment['currency'] }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="arrow-undo-outline"
      tone="success"
      title={t('payments.history.refund')}
      subtitle={formatDate(refund.created_at)}
      onPress={createReceiptHandler(refund)}
      trailing={
        <TrailingColumn gap="xs">
          <Money showsPlusSign color="success" amount={refund.total} currency={currency} />
          <StatusPill
            label={t(`payments.history.refundStatuses.${refund.status}`)}
            tone={STATUS_TONES[refund.status]}
          />
        </TrailingColumn>
      }
    />
  );
}
