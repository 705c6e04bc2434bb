import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Divider } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { AmountSummary } from '@/components/wallet/amount-summary';
import { ENTRY_ICONS, getEntryTitle } from '@/components/wallet/entries';
import { EntryAmount } from '@/components/wallet/entry-row';
import { TransactionSkeleton } from '@/components/wallet/wallet-skeletons';
import { formatDate, formatDateTime } from '@/i18n/dates';
import type { Currency } from '@/i18n/money';
import { getWalletEntryQuery, type WalletEntry } from '@/repositories/wallet-repository';
import { negateAmount } from '@/utils/amounts';

export function EntryScreen({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getWalletEntryQuery(entryId));
  return (
    <Screen>
      <QueryView query={query} skeleton={<TransactionSkeleton />}>
        {(entry) => (
          <ScrollBody onRefresh={query.refetch}>
            <AmountSummary {...ENTRY_ICONS[entry.type]} title={getEntryTitle(entry)}>
              <EntryAmount entry={entry} variant="largeTitle" />
            </AmountSummary>
            {entry.is_pending && (
              <Notice
                tone="warning"
                message={t('wallet.entry.holdNotice', { date: formatDate(entry.available_at) })}
              />
            )}
            {entry.earning && <EarningCard earning={entry.earning} currency={entry.currency} />}
            <EntryDetails entry={entry} />
            {entry.type === 'commission' && (
              <Button
                variant="secondary"
                icon="receipt-outline"
                label={t('documents.openInvoice')}
                onPress={() => router.push(`/documents/${entry.id}`)}
              />
            )}
            {entry.contract_id && (
              <Button
                variant="secondary"
                label={t('wallet.entry.openContract')}
                onPress={() => router.push(`/contracts/${entry.contract_id}`)}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

type EarningCardProps = { earning: Schemas['WalletEarning']; currency: Currency };

function EarningCard({ earning, currency }: EarningCardProps) {
  const { t } = useTranslation();
  const moneyProps = { currency, showsCents: true };
  return (
    <Card gap="sm">
      <SummaryRow label={t('wallet.entry.gross')}>
        <Money {...moneyProps} amount={earning.gross} weight="regular" />
      </SummaryRow>
      <SummaryRow label={t('wallet.entryTypes.commission')}>
        <Money {...moneyProps} amount={negateAmount(earning.commission)} weight="regular" />
      </SummaryRow>
      <Divider />
      <SummaryRow label={t('wallet.entry.net')} isTotal>
        <Money {...moneyProps} amount={earning.net} color="success" />
      </SummaryRow>
    </Card>
  );
}

function EntryDetails({ entry }: { entry: WalletEntry }) {
  const { t } = useTranslation();
  const { subject } = entry;
  return (
    <Section title={t('wallet.entry.details')}>
      <Card gap="sm">
        {subject && <SummaryRow label={t('wallet.entry.job')}>{subject.job_title}</SummaryRow>}
        {subject?.week_start && (
          <SummaryRow label={t('wallet.entry.week')}>{formatDate(subject.week_start)}</SummaryRow>
        )}
        <SummaryRow label={t('wallet.entry.date')}>{formatDateTime(entry.created_at)}</SummaryRow>
        <SummaryRow label={t('wallet.entry.availableAt')}>
          {formatDateTime(entry.available_at)}
        </SummaryRow>
        <SummaryRow label={t('wallet.entry.balanceAfter')}>
          <Money amount={entry.balance_after} currency={entry.currency} weight="regular" />
        </SummaryRow>
      </Card>
    </Section>
  );
}
