import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { DecisionForm } from '@/components/agent/decision-form';
import { formatShare, SettlementSummary } from '@/components/disputes/settlement-summary';
import { IconAction } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/choices';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { resolveDispute, type CaseFile } from '@/repositories/dispute-repository';

const MAX_RULING_LENGTH = 2000;
const SPLIT_PERCENTS = { min: 1, initial: 50, max: 99, presets: [10, 25, 40, 50, 60, 75, 90] };
const OUTCOMES = [
  { outcome: 'release', icon: 'wallet-outline' },
  { outcome: 'refund', icon: 'arrow-undo-outline' },
  { outcome: 'split', icon: 'pie-chart-outline' },
] as const;

type RulingFormProps = {
  caseId: string;
  caseFile: CaseFile;
  hasDiscardGuard: boolean;
  onOutdated: () => Promise<unknown>;
};

export function RulingForm({ caseId, caseFile, hasDiscardGuard, onOutdated }: RulingFormProps) {
  const { t } = useTranslation();
  const sendWithKey = useIdempotencyKey();
  const [splitPercent, setSplitPercent] = useState(SPLIT_PERCENTS.initial);
  const percents = { release: 100, refund: 0, split: splitPercent };

  const options = OUTCOMES.map(({ outcome, icon }) => {
    const settlement = caseFile.previews[percents[outcome]];
    return {
      outcome,
      icon,
      title: t(`disputes.outcomes.${outcome}`),
      description: t(`disputes.case.outcomes.${outcome}`),
      requiresReason: true,
      controls: outcome === 'split' && (
        <SplitControl percent={splitPercent} onChange={setSplitPercent} />
      ),
      preview: settlement && (
        <Card>
          <SettlementSummary settlement={settlement} currency={caseFile.currency} />
        </Card>
      ),
    };
  });

  async function sendRuling(percent: number, ruling: string) {
    const body = {
      percent_to_freelancer: percent,
      ruling,
      expected_message_count: caseFile.messages.length,
    };
    try {
      await sendWithKey((key) => resolveDispute(caseId, body, key));
    } catch (error) {
      if (hasErrorCode(error, 'dispute_changed')) await onOutdated();
      throw error;
    }
  }

  return (
    <DecisionForm
      options={options}
      hasDiscardGuard={hasDiscardGuard}
      maxReasonLength={MAX_RULING_LENGTH}
      reasonHint={t('disputes.case.rulingHint')}
      onDecide={({ outcome, reason }) => sendRuling(percents[outcome], reason)}
    />
  );
}

function SplitControl(props: { percent: number; onChange: (percent: number) => void }) {
  const { percent, onChange } = props;
  const { t } = useTranslation();
  return (
    <Card>
      <Row justify="space-between">
        <IconAction
          icon="remove-circle-outline"
          label={t('disputes.case.decrease')}
          isDisabled={percent === SPLIT_PERCENTS.min}
          onPress={() => onChange(percent - 1)}
        />
        <Column accessible grows align="center" aria-live="polite">
          <Text variant="caption" color="secondary">
            {t('disputes.case.share')}
          </Text>
          <Text variant="largeTitle">{formatShare(percent)}</Text>
        </Column>
        <IconAction
          icon="add-circle-outline"
          label={t('disputes.case.increase')}
          isDisabled={percent === SPLIT_PERCENTS.max}
          onPress={() => onChange(percent + 1)}
        />
      </Row>
      <Row wraps justify="center">
        {SPLIT_PERCENTS.presets.map((preset) => (
          <Chip
            key={preset}
            label={formatShare(preset)}
            isSelected={preset === percent}
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
    </Card>
  );
}
