import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import type { WalletBalance } from '@/repositories/wallet-repository';

type BalanceProps = { balance: WalletBalance };

export function BalanceCard({ action, children }: PropsWithChildren<{ action?: ReactNode }>) {
  const { t } = useTranslation();
  return (
    <Card variant="filled" gap="sm">
      <Row justify="space-between">
        <Text variant="detail" color="onFillSecondary">
          {t('wallet.available')}
        </Text>
        {action}
      </Row>
      {children}
    </Card>
  );
}

export function AvailableAmount({ balance }: BalanceProps) {
  return (
    <Money
      testID="available-balance"
      amount={balance.available}
      currency={balance.currency}
      variant="display"
      color="onFill"
    />
  );
}

export function BalanceTotals({ balance }: BalanceProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xxl" wraps>
      {(['pending', 'withdrawn'] as const).map((total) => (
        <Column key={total} accessible>
          <Text variant="caption" color="onFillSecondary">
            {t(`wallet.${total}`)}
          </Text>
          <Money
            testID={`${total}-balance`}
            amount={balance[total]}
            currency={balance.currency}
            color="onFill"
          />
        </Column>
      ))}
    </Row>
  );
}
