import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider, Row } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { describeMinutes } from '@/i18n/durations';
import { formatMoney } from '@/i18n/money';
import { isContractClosed, type ContractSummary } from '@/repositories/contract-repository';
import { isZeroAmount } from '@/utils/amounts';

const PARTS = [
  { name: 'paid', barColor: 'success', textColor: 'success' },
  { name: 'in_escrow', barColor: 'primary', textColor: 'primary' },
  { name: 'remaining', barColor: 'divider', textColor: 'text' },
  { name: 'refunded', barColor: 'outline', textColor: 'secondary' },
] as const;

/** The contract's amounts by state. An hourly contract also shows its rate and weekly limit. */
export function ContractTotals({ contract }: { contract: ContractSummary }) {
  const { t } = useTranslation();
  const { totals, currency } = contract;
  const isShown = {
    paid: true,
    in_escrow: !isContractClosed(contract),
    remaining: contract.ended_at === null && contract.type === 'fixed',
    refunded: !isZeroAmount(totals.refunded),
  };
  const parts = PARTS.filter(({ name }) => isShown[name]);

  return (
    <Column gap="sm">
      {contract.type === 'hourly' ? (
        <HourlyTerms contract={contract} />
      ) : (
        <ProgressBar
          label={t('contracts.totals.chart')}
          segments={parts.map(({ name, barColor }) => ({
            value: Number(totals[name]),
            color: barColor,
          }))}
        />
      )}
      <Row wraps justify="space-between" align="flex-start">
        {parts.map(({ name, textColor }) => (
          <LabeledValue key={name} label={t(`contracts.totals.${name}`)}>
            <Money amount={totals[name]} currency={currency} color={textColor} />
          </LabeledValue>
        ))}
      </Row>
    </Column>
  );
}

function HourlyTerms({ contract }: { contract: ContractSummary }) {
  const { t } = useTranslation();
  const { hourly_rate: rate, weekly_limit_hours: hourCount, currency } = contract;
  if (rate === null || hourCount === null) return null;
  return (
    <>
      <Text variant="detail" weight="medium">
        {t('contracts.totals.hourlyTerms', {
          rate: formatMoney(rate, currency),
          hours: describeMinutes(hourCount * 60),
        })}
      </Text>
      <Divider />
    </>
  );
}

function LabeledValue({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Column accessible>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      {children}
    </Column>
  );
}
