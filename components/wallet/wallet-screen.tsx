import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '@/api/query-client';
import { Button } from '@/components/ui/button';
import { PagedList } from '@/components/ui/paged-list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { AvailableAmount, BalanceCard, BalanceTotals } from '@/components/wallet/balance-card';
import { selectBalance } from '@/components/wallet/balances';
import { CurrencyTabs } from '@/components/wallet/currency-tabs';
import { moveCommissionsAfterEarnings } from '@/components/wallet/entries';
import { EntryRow } from '@/components/wallet/entry-row';
import { MonthHeading } from '@/components/wallet/month-heading';
import { WalletMenu } from '@/components/wallet/wallet-menu';
import { WalletSkeleton } from '@/components/wallet/wallet-skeletons';
import { useAppMode } from '@/hooks/use-session';
import { formatMonth } from '@/i18n/dates';
import {
  getWalletEntriesQuery,
  getWalletQuery,
  type WalletBalance,
} from '@/repositories/wallet-repository';

export function WalletScreen() {
  const { t } = useTranslation();
  const query = useQuery(getWalletQuery());
  const { currency } = useLocalSearchParams<{ currency?: string }>();
  const balances = query.data?.balances ?? [];
  const balance = selectBalance(balances, currency);

  return (
    <Screen>
      <Stack.Screen
        options={{
          title: t('wallet.title'),
          headerRight: () => balance && <WalletMenu currency={balance.currency} />,
        }}
      />
      <QueryView query={query} skeleton={<WalletSkeleton />}>
        {() => balance && <WalletHistory balance={balance} balances={balances} />}
      </QueryView>
    </Screen>
  );
}

type WalletHistoryProps = { balance: WalletBalance; balances: WalletBalance[] };

function WalletHistory({ balance, balances }: WalletHistoryProps) {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...getWalletEntriesQuery(balance.currency),
    select: (data) => moveCommissionsAfterEarnings(data.pages.flatMap((page) => page.results)),
  });

  return (
    <PagedList
      query={query}
      onRefresh={() => invalidateResources(['wallet'])}
      layout="rows"
      header={
        <>
          <CurrencyTabs
            balances={balances}
            value={balance.currency}
            onChange={(currency) => router.setParams({ currency })}
          />
          <BalanceCard>
            <AvailableAmount balance={balance} />
            <BalanceTotals balance={balance} />
          </BalanceCard>
          <Button
            label={t('wallet.withdraw')}
            requiresNetwork
            onPress={() => router.push(`/wallet/withdraw?currency=${balance.currency}`)}
          />
        </>
      }
      getGroupKey={(entry) => formatMonth(entry.created_at)}
      renderGroupTitle={(entry) => <MonthHeading time={entry.created_at} />}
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
