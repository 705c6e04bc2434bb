import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EarningsChart } from '@/components/home/earnings-chart';
import { FigureTile } from '@/components/home/figure-tile';
import { WaitingList } from '@/components/home/waiting-list';
import { WalletCard } from '@/components/home/wallet-summary';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { QueryFallback } from '@/components/ui/query-view';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { selectBalance } from '@/components/wallet/balances';
import { CurrencyTabs } from '@/components/wallet/currency-tabs';
import type { Currency } from '@/i18n/money';
import { getEarningsQuery, type Dashboard } from '@/repositories/dashboard-repository';
import { getWalletQuery } from '@/repositories/wallet-repository';

export function FreelancerOverview({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const walletQuery = useQuery(getWalletQuery());
  const earningsQuery = useQuery(getEarningsQuery());
  const [selectedCurrency, setSelectedCurrency] = useState<Currency>();
  const balances = walletQuery.data?.balances ?? [];
  const balance = selectBalance(balances, selectedCurrency);
  const earnings = earningsQuery.data?.find(({ currency }) => currency === balance?.currency);

  return (
    <>
      {balance && (
        <>
          <CurrencyTabs
            balances={balances}
            value={balance.currency}
            onChange={setSelectedCurrency}
          />
          <WalletCard balance={balance} />
        </>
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
