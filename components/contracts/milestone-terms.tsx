import { TrailingRow } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { UserText } from '@/components/ui/text';
import type { Currency } from '@/i18n/money';

type MilestoneTermsProps = {
  milestone: { title: string; amount: string };
  currency: Currency;
  isMuted?: boolean;
};

export function MilestoneTerms({ milestone, currency, isMuted }: MilestoneTermsProps) {
  const color = isMuted ? 'secondary' : 'text';
  return (
    <TrailingRow
      align="flex-start"
      trailing={<Money amount={milestone.amount} currency={currency} color={color} />}
    >
      <UserText weight="semibold" align="start" color={color}>
        {milestone.title}
      </UserText>
    </TrailingRow>
  );
}
