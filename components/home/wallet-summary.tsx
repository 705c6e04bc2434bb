import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { AvailableAmount, BalanceCard } from '@/components/wallet/balance-card';
import { describePendingAmount, hasFunds } from '@/components/wallet/balances';
import { SIZES, SPACING } from '@/constants/theme';
import { getWalletQuery, type WalletBalance } from '@/repositories/wallet-repository';

function openWallet({ currency }: WalletBalance) {
  router.push(`/wallet?currency=${currency}`);
}

export function WalletCard({ balance }: { balance: WalletBalance }) {
  const { t } = useTranslation();
  const pendingNote = describePendingAmount(balance);
  const withdrawButton = (
    <View style={styles.withdrawButton}>
      <Button
        variant="onFill"
        isCompact
        label={t('wallet.withdrawShort')}
        onPress={() => router.push(`/wallet/withdraw?currency=${balance.currency}`)}
      />
    </View>
  );

  return (
    <BalanceCard action={withdrawButton}>
      <Touchable onPress={() => openWallet(balance)} style={styles.walletLink}>
        <Row justify="space-between" wraps>
          <AvailableAmount balance={balance} />
          <Row gap="xs">
            <Text variant="detail" weight="medium" color="onFill">
              {t('wallet.title')}
            </Text>
            <Icon name="chevron-forward" size="sm" color="onFill" />
          </Row>
        </Row>
        {pendingNote && (
          <Row>
            <Icon name="time-outline" size="sm" color="onFillSecondary" />
            <Text variant="caption" color="onFillSecondary">
              {pendingNote}
            </Text>
          </Row>
        )}
      </Touchable>
    </BalanceCard>
  );
}

/** One row for each balance with funds, for the layouts that have no `WalletCard`. */
export function WalletRows() {
  const { t } = useTranslation();
  const balances = useQuery(getWalletQuery()).data?.balances.filter(hasFunds) ?? [];
  if (balances.length === 0) return null;

  return (
    <RowGroup>
      {balances.map((balance) => (
        <ListRow
          key={balance.currency}
          icon="wallet-outline"
          tone="success"
          title={t('home.walletBalance')}
          subtitle={describePendingAmount(balance)}
          trailing={
            <Row gap="md">
              <Money amount={balance.available} currency={balance.currency} />
              <Icon name="chevron-forward" color="outline" />
            </Row>
          }
          onPress={() => openWallet(balance)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  withdrawButton: { minWidth: 2 * SIZES.touchTarget },
  walletLink: { minHeight: SIZES.touchTarget, gap: SPACING.sm },
});
