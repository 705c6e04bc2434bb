import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EarningsChart } from '@/components/home/earnings-chart';
import { FigureTile } from '@/components/home/figure-tile';
import { WaitingList } from '@/components/home/waiting-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/choices';
import { Row } from '@/components/ui/layout';
import { QueryFallback } from '@/components/ui/query-view';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { BalanceCard } from '@/components/wallet/balance-card';
import type { Currency } from '@/i18n/money';
import { getEarningsQuery, type Dashboard } from '@/repositories/dashboard-repository';
import { getWalletQuery } from '@/repositories/wallet-repository';

export function FreelancerOverview({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const walletQuery = useQuery(getWalletQuery());
  const earningsQuery = useQuery(getEarningsQuery());
  const [selectedCurrency, setSelectedCurrency] = useState<Currency>();
  const balances = walletQuery.data?.balances ?? [];
  const balance = balances.find(({ currency }) => currency === selectedCurrency) ?? balances[0];
  const earnings = earningsQuery.data?.find(({ currency }) => currency === balance?.currency);

  return (
    <>
      {balance && balances.length > 1 && (
        <SegmentedControl
          options={balances.map(({ currency }) => ({
            value: currency,
            label: t(`common.currencyNames.${currency}`),
          }))}
          value={balance.currency}
          onChange={setSelectedCurrency}
        />
      )}
      {balance && (
        <BalanceCard
          balance={balance}
          action={
            <Button
              variant="onFill"
              isCompact
              label={t('home.openWallet')}
              onPress={() => router.push('/wallet')}
            />
          }
        />
      )}
      {walletQuery.isLoading && <CardsSkeleton count={1} />}
      {!balance && !walletQuery.isLoading && (
        <Card>
          <QueryFallback query={walletQuery} />
        </Card>
      )}
      <Row gap="md" align="stretch">
        <FigureTile
          label={t('home.figures.activeContracts')}
          count={dashboard.active_contract_count}
          href="/contracts"
        />
        <FigureTile
          label={t('home.figures.sentProposals')}
          count={dashboard.sent_proposal_count}
          href="/proposals"
        />
      </Row>
      <WaitingList items={dashboard.waiting_items} />
      {earnings && <EarningsChart key={earnings.currency} earnings={earnings} />}
    </>
  );
}
