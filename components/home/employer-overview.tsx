import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FigureTile } from '@/components/home/figure-tile';
import { WaitingList } from '@/components/home/waiting-list';
import { WalletRows } from '@/components/home/wallet-summary';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-session';
import type { Dashboard } from '@/repositories/dashboard-repository';

function EscrowCard({ totals }: { totals: Dashboard['escrow_totals'] }) {
  const { t } = useTranslation();
  const { default_currency } = useCurrentUser();
  const isEmpty = totals.length === 0;
  const shownTotals = isEmpty ? [{ currency: default_currency, amount: '0.00' }] : totals;

  return (
    <Card variant="filled" gap="sm" onPress={() => router.navigate('/contracts')}>
      <Text variant="detail" color="onFillSecondary">
        {t('home.escrow.title')}
      </Text>
      {shownTotals.map((total, index) => (
        <Money
          key={total.currency}
          {...total}
          variant={index === 0 ? 'display' : 'title'}
          color="onFill"
        />
      ))}
      <Row align="flex-start">
        <Icon name="shield-checkmark" size="sm" color="onFillSecondary" />
        <Text variant="caption" color="onFillSecondary">
          {t(isEmpty ? 'home.escrow.emptyNote' : 'home.escrow.note')}
        </Text>
      </Row>
    </Card>
  );
}

export function EmployerOverview({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  return (
    <>
      <EscrowCard totals={dashboard.escrow_totals} />
      <WalletRows />
      <Row align="stretch">
        <FigureTile
          label={t('home.figures.openJobs')}
          count={dashboard.open_job_count}
          href="/my-jobs"
        />
        <FigureTile
          label={t('home.figures.activeContracts')}
          count={dashboard.active_contract_count}
          href="/contracts"
        />
        <FigureTile
          label={t('home.figures.pendingApprovals')}
          count={dashboard.pending_approval_count}
          href="/contracts"
        />
      </Row>
      <WaitingList items={dashboard.waiting_items} />
      <Button
        variant="secondary"
        icon="add"
        label={t('home.postJob')}
        onPress={() => router.push('/jobs/new')}
      />
    </>
  );
}
