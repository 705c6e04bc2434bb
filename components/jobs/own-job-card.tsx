import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { JobBudget, JobStatusPill } from '@/components/jobs/job-labels';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Text, UserText } from '@/components/ui/text';
import { formatTimeAgo } from '@/i18n/dates';
import type { JobSummary } from '@/repositories/job-repository';

export function OwnJobCard({ job }: { job: JobSummary }) {
  const { t } = useTranslation();
  const isDraft = job.status === 'draft';
  const awaitsEmployer = isDraft || (job.status === 'open' && job.proposal_count > 0);
  const color = awaitsEmployer ? 'primary' : 'secondary';

  return (
    <Card onPress={() => router.push(`/jobs/${job.id}`)}>
      <Column gap="xs">
        <Row align="flex-start">
          <Column grows>
            <UserText variant="heading" align="start" numberOfLines={2}>
              {job.title || t('jobs.untitled')}
            </UserText>
          </Column>
          <JobStatusPill status={job.status} />
        </Row>
        <JobBudget job={job} />
      </Column>
      <Divider />
      <Row>
        <Icon name={isDraft ? 'create-outline' : 'people-outline'} color={color} />
        <Column grows>
          <Text variant="detail" weight="medium" color={color}>
            {isDraft
              ? t('jobs.actions.completeDraft')
              : t('jobs.proposalCount', { count: job.proposal_count })}
          </Text>
        </Column>
        <Text variant="caption" color="secondary">
          {formatTimeAgo(job.published_at ?? job.created_at)}
        </Text>
      </Row>
    </Card>
  );
}
