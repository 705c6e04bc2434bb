import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/badges';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { AmountSummary } from '@/components/wallet/amount-summary';
import { describeDestination } from '@/components/wallet/destination';
import { TransactionSkeleton } from '@/components/wallet/wallet-skeletons';
import type { Tone } from '@/constants/theme';
import { formatDateTime } from '@/i18n/dates';
import { getWithdrawalQuery, type Withdrawal } from '@/repositories/withdrawal-repository';

const STATUS_TONES: Record<Withdrawal['status'], Tone> = {
  requested: 'primary',
  processing: 'primary',
  paid: 'success',
  failed: 'danger',
};

export function WithdrawalScreen({ withdrawalId }: { withdrawalId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getWithdrawalQuery(withdrawalId));
  return (
    <Screen>
      <QueryView query={query} skeleton={<TransactionSkeleton />}>
        {(withdrawal) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <WithdrawalSummary withdrawal={withdrawal} />
              {withdrawal.failure_reason && (
                <Notice
                  tone="warning"
                  icon="arrow-undo-outline"
                  title={t('withdrawals.returned')}
                  message={t(`withdrawals.failureReasons.${withdrawal.failure_reason}`)}
                />
              )}
              <WithdrawalSteps withdrawal={withdrawal} />
              {!withdrawal.settled_at && <Notice message={t('withdrawals.processingNotice')} />}
            </ScrollBody>
            <Footer>
              <Button
                variant="secondary"
                label={t('withdrawals.backToWallet')}
                onPress={() => router.dismissTo(`/wallet?currency=${withdrawal.currency}`)}
              />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function WithdrawalSummary({ withdrawal }: { withdrawal: Withdrawal }) {
  const { t } = useTranslation();
  const { icon, title, subtitle } = describeDestination(withdrawal.payout_method);
  return (
    <AmountSummary icon={icon} tone="primary" title={`${title} · ${subtitle}`}>
      <Money amount={withdrawal.amount} currency={withdrawal.currency} variant="largeTitle" />
      <StatusPill
        label={t(`withdrawals.statuses.${withdrawal.status}`)}
        tone={STATUS_TONES[withdrawal.status]}
      />
      {withdrawal.reference ? (
        <Text selectable variant="caption" color="secondary" align="center">
          {`${t('withdrawals.reference')}: ${withdrawal.reference}`}
        </Text>
      ) : null}
    </AmountSummary>
  );
}

function WithdrawalSteps({ withdrawal }: { withdrawal: Withdrawal }) {
  const { t } = useTranslation();
  const hasFailed = withdrawal.status === 'failed';
  return (
    <Section title={t('withdrawals.steps.title')}>
      <RowGroup>
        <StepRow title={t('withdrawals.steps.requested')} time={withdrawal.created_at} />
        <StepRow title={t('withdrawals.steps.processing')} time={withdrawal.processing_at} />
        <StepRow
          title={t(hasFailed ? 'withdrawals.statuses.failed' : 'withdrawals.steps.paid')}
          time={withdrawal.settled_at}
          hasFailed={hasFailed}
        />
      </RowGroup>
    </Section>
  );
}

type StepRowProps = { title: string; time: string | null; hasFailed?: boolean };

function StepRow({ title, time, hasFailed }: StepRowProps) {
  if (!time) {
    const marker = <Icon name="ellipse-outline" size="lg" color="outline" />;
    return <ListRow title={title} leading={marker} />;
  }
  const marker = hasFailed ? (
    <Icon name="close-circle" size="lg" color="danger" />
  ) : (
    <Icon name="checkmark-circle" size="lg" color="success" />
  );
  return <ListRow title={title} subtitle={formatDateTime(time)} leading={marker} />;
}
