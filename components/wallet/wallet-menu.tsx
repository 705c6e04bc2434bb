import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { Choice } from '@/components/ui/choices';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { OverflowMenu } from '@/components/ui/overflow-menu';
import type { SheetControlProps } from '@/components/ui/sheet';
import { useDisclosure } from '@/hooks/use-disclosure';
import { formatIsoDate } from '@/i18n/dates';
import type { Currency } from '@/i18n/money';
import { shareStatement } from '@/repositories/wallet-repository';

const PERIODS = ['month', 'year', 'all'] as const;

type Period = (typeof PERIODS)[number];

function getStartDate(period: Period): string | undefined {
  if (period === 'all') return undefined;
  return formatIsoDate(period === 'month' ? startOfMonth(new Date()) : startOfYear(new Date()));
}

export function WalletMenu({ currency }: { currency: Currency }) {
  const { t } = useTranslation();
  const statement = useDisclosure();
  return (
    <>
      <OverflowMenu
        items={[
          {
            icon: 'document-text-outline',
            title: t('wallet.statement.title'),
            onPress: statement.open,
          },
          {
            icon: 'receipt-outline',
            title: t('documents.title'),
            onPress: () => router.push('/documents'),
          },
          {
            icon: 'business-outline',
            title: t('payoutMethods.title'),
            onPress: () => router.push('/wallet/payout-methods'),
          },
        ]}
      />
      <StatementSheet currency={currency} isOpen={statement.isOpen} onClose={statement.close} />
    </>
  );
}

function StatementSheet({ currency, ...sheet }: SheetControlProps & { currency: Currency }) {
  const { t } = useTranslation();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>('all');
  return (
    <ConfirmSheet
      {...sheet}
      title={t('wallet.statement.title')}
      message={t('wallet.statement.description', {
        currency: t(`common.currencyNames.${currency}`),
      })}
      confirmLabel={t('wallet.statement.export')}
      onConfirm={() => shareStatement(currency, getStartDate(selectedPeriod))}
    >
      <RowGroup>
        {PERIODS.map((period) => (
          <Choice
            key={period}
            variant="row"
            title={t(`wallet.statement.periods.${period}`)}
            isSelected={period === selectedPeriod}
            onPress={() => setSelectedPeriod(period)}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
