import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '@/api/query-client';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/choices';
import { PagedList } from '@/components/ui/paged-list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { CardsSkeleton, RowsSkeleton } from '@/components/ui/skeleton';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { BalanceCard } from '@/components/wallet/balance-card';
import { moveCommissionsAfterEarnings } from '@/components/wallet/entries';
import { EntryRow } from '@/components/wallet/entry-row';
import { WalletMenu } from '@/components/wallet/wallet-menu';
import { useAppMode } from '@/hooks/use-session';
import { formatMonth } from '@/i18n/dates';
import type { Currency } from '@/i18n/money';
import {
  getWalletEntriesQuery,
  getWalletQuery,
  type WalletBalance,
} from '@/repositories/wallet-repository';

export function WalletScreen() {
  const { t } = useTranslation();
  const query = useQuery(getWalletQuery());
  const [currency, setCurrency] = useState<Currency>();
  const balances = query.data?.balances ?? [];
  const balance = balances.find((candidate) => candidate.currency === currency) ?? balances[0];

  const skeleton = (
    <>
      <CardsSkeleton count={1} />
      <RowsSkeleton />
    </>
  );

  return (
    <Screen>
      <Stack.Screen
        options={{
          title: t('wallet.title'),
          headerRight: () => balance && <WalletMenu currency={balance.currency} />,
        }}
      />
      <QueryView query={query} skeleton={skeleton}>
        {() =>
          balance && (
            <WalletHistory balance={balance} balances={balances} onSelectCurrency={setCurrency} />
          )
        }
      </QueryView>
    </Screen>
  );
}

type WalletHistoryProps = {
  balance: WalletBalance;
  balances: WalletBalance[];
  onSelectCurrency: (currency: Currency) => void;
};

function WalletHistory({ balance, balances, onSelectCurrency }: WalletHistoryProps) {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...getWalletEntriesQuery(balance.currency),
    select: (data) => moveCommissionsAfterEarnings(data.pages.flatMap((page) => page.results)),
  });
  const currencyOptions = balances.map(({ currency }) => ({
    value: currency,
    label: t(`common.currencyNames.${currency}`),
  }));

  return (
    <PagedList
      query={query}
      onRefresh={() => invalidateResources(['wallet'])}
      layout="rows"
      header={
        <>
          {balances.length > 1 && (
            <SegmentedControl
              options={currencyOptions}
              value={balance.currency}
              onChange={onSelectCurrency}
            />
          )}
          <BalanceCard balance={balance} showsTotals />
          <Button
            label={t('wallet.withdraw')}
            requiresNetwork
            onPress={() => router.push(`/wallet/withdraw?currency=${balance.currency}`)}
          />
        </>
      }
      getGroupKey={(entry) => formatMonth(entry.created_at)}
      renderGroupTitle={(entry) => (
        <Text role="heading" variant="detail" weight="semibold" color="secondary">
          {formatMonth(entry.created_at)}
        </Text>
      )}
      renderItem={(entry) => <EntryRow entry={entry} />}
      empty={<EmptyHistory />}
    />
  );
}

function EmptyHistory() {
  const { t } = useTranslation();
  const isFreelancer = useAppMode() === 'freelancer';
  const browseJobs = { label: t('wallet.browseJobs'), onPress: () => router.dismissTo('/jobs') };
  return (
    <StateMessage
      icon="wallet-outline"
      title={t('wallet.emptyTitle')}
      message={t(isFreelancer ? 'wallet.emptyBody' : 'wallet.emptyEmployerBody')}
      action={isFreelancer ? { ...browseJobs, variant: 'secondary' } : undefined}
    />
  );
}
