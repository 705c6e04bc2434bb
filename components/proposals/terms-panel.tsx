import { useTranslation } from 'react-i18next';

import { describeSchedule } from '@/components/proposals/descriptions';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { Text } from '@/components/ui/text';
import type { Proposal } from '@/repositories/proposal-repository';

/** The price and the schedule on one line. */
export function TermsPanel({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  return (
    <Card variant="inset">
      <Row justify="space-between" wraps>
        <Row gap="xs">
          <Money amount={proposal.price} currency={proposal.currency} />
          {proposal.hourly_rate && <Text variant="caption">{t('proposals.perHour')}</Text>}
        </Row>
        <Text variant="caption" color="secondary">
          {describeSchedule(proposal)}
        </Text>
      </Row>
    </Card>
  );
}
