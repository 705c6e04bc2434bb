import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatDateTime } from '@/i18n/dates';

/** Collapsed at first, because most tickets are not about money. */
export function TicketTransactions({ ticket }: { ticket: Schemas['TicketCase'] }) {
  const { t } = useTranslation();
  const expansion = useDisclosure();
  const { withdrawals, payments } = ticket;

  if (withdrawals.length + payments.length === 0) {
    return (
      <Text variant="caption" color="secondary">
        {t('tickets.agent.noTransactions')}
      </Text>
    );
  }
  if (!expansion.isOpen) {
    return (
      <Button
        variant="secondary"
        label={t('tickets.agent.showTransactions')}
        onPress={expansion.open}
      />
    );
  }
  return (
    <>
      {withdrawals.length > 0 && (
        <Section title={t('tickets.agent.withdrawals')}>
          <RowGroup>
            {withdrawals.map(({ id, status, failure_reason, ...transaction }) => (
              <TransactionRow
                key={id}
                transaction={transaction}
                statusLabel={t(`withdrawals.statuses.${status}`)}
                failureMessage={failure_reason && t(`withdrawals.failureReasons.${failure_reason}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {payments.length > 0 && (
        <Section title={t('tickets.agent.payments')}>
          <RowGroup>
            {payments.map(({ id, status, failure_reason, ...transaction }) => (
              <TransactionRow
                key={id}
                transaction={transaction}
                statusLabel={t(`payments.history.statuses.${status}`)}
                failureMessage={failure_reason && t(`payments.failures.${failure_reason}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

type TransactionRowProps = {
  transaction: Pick<Schemas['TicketPayment'], 'amount' | 'currency' | 'created_at'>;
  statusLabel: string;
  failureMessage: string | null;
};

function TransactionRow({ transaction, statusLabel, failureMessage }: TransactionRowProps) {
  const { t } = useTranslation();
  const failure = failureMessage && t('tickets.agent.shownReason', { reason: failureMessage });
  return (
    <ListRow
      title={statusLabel}
      subtitle={[formatDateTime(transaction.created_at), failure].filter(Boolean).join('\n')}
      trailing={<Money amount={transaction.amount} currency={transaction.currency} />}
    />
  );
}
