import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { AttachmentList } from '@/components/files/attachment-list';
import { ContentSnapshot } from '@/components/moderation/content-snapshot';
import { RowGroup, Section } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { UserText } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { formatTimeAgo } from '@/i18n/dates';
import type { CaseReport } from '@/repositories/moderation-repository';

/** One report for each distinct snapshot, oldest first. */
function getDistinctSnapshots(reports: CaseReport[]): CaseReport[] {
  const entries = reports.map((report) => {
    const fileIds = report.attachments.map(({ id }) => id);
    return [JSON.stringify([report.title, report.text, fileIds]), report] as const;
  });
  return [...new Map(entries).values()];
}

export function ReportEvidence({ item }: { item: Schemas['ReportCase'] }) {
  const { t } = useTranslation();
  return (
    <>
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
