import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContractTitle, OtherParty } from '@/components/contracts/contract-heading';
import { ContractTotals } from '@/components/contracts/contract-totals';
import { Card } from '@/components/ui/card';
import { Column, TrailingRow } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/i18n/dates';
import type { ContractSummary } from '@/repositories/contract-repository';

export function ContractCard({ contract }: { contract: ContractSummary }) {
  const { t } = useTranslation();
  const { next_step: nextStep, started_at: startedAt, ended_at: endedAt } = contract;
  const dateCaption = startedAt && (
    <Text variant="caption" color="secondary">
      {t(endedAt ? 'contracts.list.endedOn' : 'contracts.list.startedOn', {
        date: formatDate(endedAt ?? startedAt),
      })}
    </Text>
  );

  return (
    <Card onPress={() => router.push(`/contracts/${contract.id}`)}>
      <Column gap="xs">
        <ContractTitle contract={contract} />
        <TrailingRow trailing={dateCaption}>
          <OtherParty contract={contract} size="xs" />
        </TrailingRow>
      </Column>
      <ContractTotals contract={contract} />
      {nextStep && (
        <Notice
          tone={nextStep.is_action_required ? 'warning' : 'neutral'}
          icon={nextStep.is_action_required ? 'arrow-forward-circle' : 'time-outline'}
          message={t(`contracts.nextSteps.${nextStep.kind}`, { title: nextStep.milestone_title })}
        />
      )}
    </Card>
  );
}
