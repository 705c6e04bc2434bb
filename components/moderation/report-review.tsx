import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DecisionForm } from '@/components/agent/decision-form';
import { ReportEvidence } from '@/components/moderation/report-evidence';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-view';
import type { AgentCase } from '@/repositories/agent-repository';
import { decideReport, getReportCaseQuery } from '@/repositories/moderation-repository';

const OUTCOMES = [
  { outcome: 'dismissed', icon: 'checkmark', requiresReason: false },
  { outcome: 'taken_down', icon: 'eye-off-outline', requiresReason: true },
  { outcome: 'suspended', icon: 'ban-outline', requiresReason: true },
] as const;

export function ReportReview({ agentCase }: { agentCase: AgentCase }) {
  const { t } = useTranslation();
  const query = useQuery(getReportCaseQuery(agentCase.id));
  const item = query.data;
  if (!item) return <QueryFallback query={query} />;

  const reportedReasons = new Set(item.reports.map(({ reason }) => reason));
  reportedReasons.delete('other');
  const reasonSuggestions = [...reportedReasons].map((reason) => t(`moderation.reasons.${reason}`));

  return (
    <>
      {item.earlier_sanction_count > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t('moderation.review.earlierSanctions', { total: item.earlier_sanction_count })}
        />
      )}
      <ReportEvidence item={item} />
      <DecisionForm
        options={OUTCOMES.map((option) => ({
          ...option,
          title: t(`moderation.review.outcomes.${option.outcome}`),
          description: t(`moderation.review.consequences.${option.outcome}`),
          reasonSuggestions,
        }))}
        onDecide={(decision) => decideReport(agentCase.id, decision)}
      />
    </>
  );
}
