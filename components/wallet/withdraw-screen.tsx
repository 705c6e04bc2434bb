import { useQuery } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, RowGroup, Section } from '@/components/ui/card';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import type { IconName } from '@/components/ui/icon';
import { ListRow, SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { WithdrawForm } from '@/components/wallet/withdraw-form';
import { formatMoney, type Currency } from '@/i18n/money';
import {
  getWithdrawalOptionsQuery,
  type WithdrawalOptions,
} from '@/repositories/withdrawal-repository';

const BLOCKERS: Record<WithdrawalOptions['blockers'][number], { icon: IconName; href?: Href }> = {
  identity_unverified: { icon: 'id-card-outline', href: '/settings/verification' },
  identity_under_review: { icon: 'hourglass-outline' },
  no_payout_method: { icon: 'business-outline', href: '/wallet/payout-methods/new' },
  payout_method_under_review: { icon: 'hourglass-outline', href: '/wallet/payout-methods' },
  daily_limit: { icon: 'time-outline' },
  low_balance: { icon: 'wallet-outline' },
};

export function WithdrawScreen({ currency }: { currency: Currency }) {
  const query = useQuery(getWithdrawalOptionsQuery(currency));
  return (
    <Screen>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(options) =>
          options.blockers.length > 0 ? (
            <ScrollBody onRefresh={query.refetch}>
              <AvailableSummary options={options} />
              <BlockerList options={options} />
            </ScrollBody>
          ) : (
            <WithdrawForm options={options} header={<AvailableSummary options={options} />} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function AvailableSummary({ options }: { options: WithdrawalOptions }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SummaryRow label={t('wallet.available')}>
        <Money
          amount={options.available_amount}
          currency={options.currency}
          variant="title"
          color="primary"
        />
      </SummaryRow>
    </Card>
  );
}

function BlockerList({ options }: { options: WithdrawalOptions }) {
  const { t } = useTranslation();
  const minimum = formatMoney(options.minimum_amount, options.currency);
  return (
    <Section title={t('withdrawals.blockersTitle')}>
      <RowGroup>
        {options.blockers.map((blocker) => {
          const { icon, href } = BLOCKERS[blocker];
          return (
            <ListRow
              key={blocker}
              icon={icon}
              tone={href ? 'primary' : 'neutral'}
              title={t(`withdrawals.blockers.${blocker}.title`)}
              subtitle={t(`withdrawals.blockers.${blocker}.body`, { minimum })}
              onPress={href && (() => router.push(href))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
