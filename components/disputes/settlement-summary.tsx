import { useTranslation } from 'react-i18next';

import { Column, Divider } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/list-row';
import { Money } from '@/components/ui/money';
import { ProgressBar } from '@/components/ui/progress-bar';
import { formatPercent, type Currency } from '@/i18n/money';
import type { Settlement } from '@/repositories/dispute-repository';
import { negateAmount } from '@/utils/amounts';

export function formatShare(percent: number): string {
  return formatPercent(String(percent / 100));
}

type SettlementSummaryProps = { settlement: Settlement; currency: Currency };

/** Where each part of the disputed amount goes. */
export function SettlementSummary({ settlement, currency }: SettlementSummaryProps) {
  const { t } = useTranslation();
  const percent = settlement.percent_to_freelancer;
  const shareLabel = t('disputes.settlement.share', { percent: formatShare(percent) });
  const format = { currency, showsCents: true };

  return (
    <Column gap="sm">
      <ProgressBar
        label={shareLabel}
        segments={[
          { value: percent, color: 'success' },
          { value: 100 - percent, color: 'primary' },
        ]}
      />
      {settlement.outcome !== 'refund' && (
        <>
          <SummaryRow label={shareLabel}>
            <Money {...format} weight="regular" amount={settlement.released_amount} />
          </SummaryRow>
          <SummaryRow label={t('disputes.settlement.commission')}>
            <Money {...format} weight="regular" amount={negateAmount(settlement.commission)} />
          </SummaryRow>
          <Divider />
        </>
      )}
      <SummaryRow isTotal label={t('disputes.settlement.net')}>
        <Money {...format} testID="settlement-net" color="success" amount={settlement.net_amount} />
      </SummaryRow>
      <SummaryRow isTotal label={t('disputes.settlement.refund')}>
        <Money
          {...format}
          testID="settlement-refund"
          color="primary"
          amount={settlement.refunded_amount}
        />
      </SummaryRow>
    </Column>
  );
}
