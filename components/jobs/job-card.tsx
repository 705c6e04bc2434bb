import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BOOKMARK_INSET, BookmarkFrame } from '@/components/discovery/save-button';
import { JobBudget, JobStatusPill } from '@/components/jobs/job-labels';
import { TagList } from '@/components/ui/badges';
import { Card } from '@/components/ui/card';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Avatar, PersonName, Rating } from '@/components/ui/person';
import { Text, UserText } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { formatTimeAgo } from '@/i18n/dates';
import type { JobSummary } from '@/repositories/job-repository';
import { isolateLeftToRight } from '@/utils/bidi';

const MAX_SHOWN_SKILL_COUNT = 4;

/** A job as freelancers see it in a list. */
export const JobCard = memo(function JobCard({ job }: { job: JobSummary }) {
  const { t } = useTranslation();
  const { employer } = job;
  const timeAgo = formatTimeAgo(job.published_at ?? job.created_at);

  return (
    <BookmarkFrame kind="jobs" itemId={job.id}>
      <Card gap="sm" onPress={() => router.push(`/jobs/${job.id}`)}>
        <Column gap="xs">
          <UserText variant="heading" numberOfLines={2} style={styles.title}>
            {job.title}
          </UserText>
          <Row justify="space-between" gap="xs" wraps>
            <JobBudget job={job} />
            {job.status !== 'open' && <JobStatusPill status={job.status} />}
            {employer.hire_rate_percent !== null && (
              <Text variant="caption" color="secondary">
                {t('jobs.hireRate', {
                  rate: isolateLeftToRight(`${employer.hire_rate_percent}%`),
                })}
              </Text>
            )}
          </Row>
        </Column>
        <UserText variant="detail" color="secondary" numberOfLines={2}>
          {job.excerpt.replace(/\s+/g, ' ')}
        </UserText>
        <TagList tags={job.skills.slice(0, MAX_SHOWN_SKILL_COUNT)} />
        <Column gap="md" style={styles.footer}>
          <Divider />
          <Row justify="space-between" gap="xs" wraps>
            <Row style={styles.employer}>
              <Avatar person={employer} size="xs" />
              <PersonName person={employer} variant="caption" weight="regular" color="secondary" />
              {employer.rating_count > 0 && (
                <Rating average={employer.rating_avg} count={employer.rating_count} />
              )}
            </Row>
            <Text variant="caption" color="secondary">
              {`${timeAgo} · ${t('jobs.proposalCount', { count: job.proposal_count })}`}
            </Text>
          </Row>
        </Column>
      </Card>
    </BookmarkFrame>
  );
});

const styles = StyleSheet.create({
  title: { marginEnd: BOOKMARK_INSET },
  footer: { marginTop: SPACING.xs },
  employer: { flexShrink: 1 },
});
