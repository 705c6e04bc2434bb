import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Column, Divider } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import { formatPercent } from '@/i18n/money';
import type { ProposalJob } from '@/repositories/proposal-repository';
import { negateAmount } from '@/utils/amounts';

const UNKNOWN_AMOUNT = '—';

type EarningsSummaryProps = {
  /** Undefined until the server has computed them. */
  earnings: Schemas['ProposalEarnings'] | undefined;
  job: ProposalJob;
};

export function EarningsSummary({ earnings, job }: EarningsSummaryProps) {
  const { t } = useTranslation();
  const { currency } = job;
  const isHourly = job.budget_type === 'hourly';
  const rateSuffix = earnings ? ` (${formatPercent(earnings.commission_rate)})` : '';

  return (
    <Column gap="xs">
      <SummaryRow
        label={t(isHourly ? 'proposals.earnings.weeklyGross' : 'proposals.earnings.gross')}
      >
        {earnings ? (
          <Money amount={earnings.gross} currency={currency} weight="regular" />
        ) : (
          UNKNOWN_AMOUNT
        )}
      </SummaryRow>
      <SummaryRow label={t('proposals.earnings.commission') + rateSuffix}>
        {earnings ? (
          <Money amount={negateAmount(earnings.commission)} currency={currency} weight="regular" />
        ) : (
          UNKNOWN_AMOUNT
        )}
      </SummaryRow>
      <Divider />
      <SummaryRow
        label={t(isHourly ? 'proposals.earnings.weeklyNet' : 'proposals.earnings.net')}
        isTotal
      >
        {earnings ? (
          <Money
            testID="net-amount"
            aria-live="polite"
            amount={earnings.net}
            currency={currency}
            variant="title"
            color="success"
          />
        ) : (
          <Text variant="title">{UNKNOWN_AMOUNT}</Text>
        )}
      </SummaryRow>
    </Column>
  );
}
