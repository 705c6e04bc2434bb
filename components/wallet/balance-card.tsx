import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/i18n/dates';
import { formatMoney } from '@/i18n/money';
import type { WalletBalance } from '@/repositories/wallet-repository';

type BalanceCardProps = {
  balance: WalletBalance;
  /** Shows the pending and withdrawn totals in place of the one-line pending note. */
  showsTotals?: boolean;
  action?: ReactNode;
};

export function BalanceCard({ balance, showsTotals, action }: BalanceCardProps) {
  const { t } = useTranslation();
  const { currency } = balance;
  return (
    <Card variant="filled" gap="sm">
      <Row justify="space-between">
        <Text variant="detail" color="onFillSecondary">
          {t('wallet.available')}
        </Text>
        {action}
      </Row>
      <Money
        testID="available-balance"
        amount={balance.available}
        currency={currency}
        variant="display"
        color="onFill"
      />
      {showsTotals && (
        <Row gap="xxl" wraps>
          {(['pending', 'withdrawn'] as const).map((total) => (
            <Column key={total} accessible>
              <Text variant="caption" color="onFillSecondary">
                {t(`wallet.${total}`)}
              </Text>
              <Money
                testID={`${total}-balance`}
                amount={balance[total]}
                currency={currency}
                color="onFill"
              />
            </Column>
          ))}
        </Row>
      )}
      {!showsTotals && balance.next_clearing_at && (
        <Row>
          <Icon name="time-outline" size="sm" color="onFillSecondary" />
          <Text variant="caption" color="onFillSecondary">
            {t('wallet.pendingNote', {
              amount: formatMoney(balance.pending, currency),
              date: formatDate(balance.next_clearing_at),
            })}
          </Text>
        </Row>
      )}
    </Card>
  );
}
