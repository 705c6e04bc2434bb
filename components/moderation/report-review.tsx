import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DecisionForm } from '@/components/agent/decision-form';
import { AttachmentList } from '@/components/files/attachment-list';
import { ContentSnapshot } from '@/components/moderation/content-snapshot';
import { RowGroup, Section } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-view';
import { UserText } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { formatTimeAgo } from '@/i18n/dates';
import type { AgentCase } from '@/repositories/agent-repository';
import {
  decideReport,
  getReportCaseQuery,
  type CaseReport,
} from '@/repositories/moderation-repository';

const OUTCOMES = [
  { outcome: 'dismissed', icon: 'checkmark', requiresReason: false },
  { outcome: 'taken_down', icon: 'eye-off-outline', requiresReason: true },
  { outcome: 'suspended', icon: 'ban-outline', requiresReason: true },
] as const;

/** One report for each distinct snapshot, oldest first. */
function getDistinctSnapshots(reports: CaseReport[]): CaseReport[] {
  const entries = reports.map((report) => {
    const fileIds = report.attachments.map(({ id }) => id);
    return [JSON.stringify([report.title, report.text, fileIds]), report] as const;
  });
  return [...new Map(entries).values()];
}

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
      {getDistinctSnapshots(item.reports).map(({ id, title, text, attachments }, index) => (
        <Section
          key={id}
          title={t(index === 0 ? 'moderation.review.content' : 'moderation.review.editedContent')}
        >
          <ContentSnapshot kind={item.kind} title={title} text={text}>
            {attachments.length > 0 && <AttachmentList attachments={attachments} />}
          </ContentSnapshot>
        </Section>
      ))}
      <Section title={t('moderation.review.reports', { total: item.report_count })}>
        <RowGroup>
          {item.reports.map((report) => (
            <ReportRow key={report.id} report={report} />
          ))}
        </RowGroup>
      </Section>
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

function ReportRow({ report }: { report: CaseReport }) {
  const { t } = useTranslation();
  return (
    <Column>
      <ListRow
        icon="flag-outline"
        tone="warning"
        title={t(`moderation.reasons.${report.reason}`)}
        subtitle={`${report.reporter.name} · ${formatTimeAgo(report.created_at)}`}
      />
      {report.note ? (
        <UserText variant="detail" style={styles.note}>
          {report.note}
        </UserText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: SPACING.md },
});
