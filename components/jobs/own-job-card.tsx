import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JobBudget } from '@/components/jobs/job-labels';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { formatTimeAgo } from '@/i18n/dates';
import type { JobSummary } from '@/repositories/job-repository';

/** The title opens the job. The last row opens a draft's form or a published job's proposals. */
export function OwnJobCard({ job }: { job: JobSummary }) {
  const { t } = useTranslation();
  const isDraft = job.status === 'draft';
  const needsAction = isDraft || (job.status === 'open' && job.proposal_count > 0);
  const color = needsAction ? 'primary' : 'secondary';
  const shortcutHref: Href = isDraft ? `/jobs/${job.id}/edit` : `/jobs/${job.id}/proposals`;

  return (
    <Card gap="none" style={styles.card}>
      <Touchable onPress={() => router.push(`/jobs/${job.id}`)} style={styles.summary}>
        <UserText variant="heading" align="start" numberOfLines={2}>
          {job.title || t('jobs.untitled')}
        </UserText>
        <Row justify="space-between" gap="xs" wraps>
          <JobBudget job={job} />
          <Text variant="caption" color="secondary">
            {formatTimeAgo(job.published_at ?? job.created_at)}
          </Text>
        </Row>
      </Touchable>
      <Divider />
      <Touchable onPress={() => router.push(shortcutHref)}>
        <Row style={styles.shortcut}>
          <Icon name={isDraft ? 'create-outline' : 'people-outline'} color={color} />
          <Column grows>
            <Text variant="detail" weight="medium" color={color}>
              {isDraft
                ? t('jobs.actions.completeDraft')
                : t('jobs.proposalCount', { count: job.proposal_count })}
            </Text>
          </Column>
          <Icon name="chevron-forward" color="outline" />
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.none },
  summary: { gap: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  shortcut: { minHeight: SIZES.button },
});
