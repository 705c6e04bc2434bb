import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmployerCard } from '@/components/jobs/employer-card';
import { JobAttachments } from '@/components/jobs/job-attachments';
import { JobHeaderActions } from '@/components/jobs/job-header-actions';
import { JobBudget, JobStatusPill } from '@/components/jobs/job-labels';
import { JobOwnerActions } from '@/components/jobs/job-owner-actions';
import { useCategoryOptions } from '@/components/jobs/use-category-options';
import { RemovedJobNotice } from '@/components/moderation/sanction-notices';
import { PushPermissionPrompt } from '@/components/notifications/push-permission';
import { JobProposalAction } from '@/components/proposals/job-proposal-action';
import { TagList } from '@/components/ui/badges';
import { Card, Section } from '@/components/ui/card';
import { DetailSkeleton } from '@/components/ui/detail-skeleton';
import { Column, Divider, Row } from '@/components/ui/layout';
import { SummaryRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text, UserText } from '@/components/ui/text';
import { formatDate, formatTimeAgo } from '@/i18n/dates';
import { getJobQuery, type Job } from '@/repositories/job-repository';

export function JobDetailScreen({ jobId }: { jobId: string }) {
  const query = useQuery(getJobQuery(jobId));
  return (
    <Screen>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(job) => (
          <>
            <JobHeaderActions job={job} />
            <ScrollBody onRefresh={query.refetch}>
              <JobOverview job={job} />
              <JobTerms job={job} />
              {job.is_owner && job.status === 'open' && <PushPermissionPrompt reason="jobPosted" />}
              <JobRequirements job={job} />
              <JobAttachments attachments={job.attachments} />
              {!job.is_owner && <EmployerCard employer={job.employer} />}
            </ScrollBody>
            {job.is_owner ? <JobOwnerActions job={job} /> : <JobProposalAction job={job} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function JobOverview({ job }: { job: Job }) {
  const { t } = useTranslation();
  const category = useCategoryOptions().find(({ value }) => value === job.category_id);
  const timeAgo = formatTimeAgo(job.published_at ?? job.created_at);
  return (
    <Column gap="sm">
      <UserText role="heading" variant="title" align="start">
        {job.title || t('jobs.untitled')}
      </UserText>
      <Row wraps>
        <JobStatusPill status={job.status} />
        <Text variant="caption" color="secondary">
          {category ? `${category.label} · ${timeAgo}` : timeAgo}
        </Text>
      </Row>
      {job.is_removed && <RemovedJobNotice />}
      {job.status !== 'open' && !job.is_removed && (
        <Notice message={t(`jobs.detail.notices.${job.status}`)} />
      )}
    </Column>
  );
}

function JobTerms({ job }: { job: Job }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column>
        <Text variant="caption" color="secondary">
          {t('jobs.detail.budget')}
        </Text>
        <JobBudget job={job} variant="title" />
      </Column>
      {job.status !== 'draft' && (
        <>
          <Divider />
          <SummaryRow label={t('jobs.detail.proposals')}>
            {t('jobs.proposalCount', { count: job.proposal_count })}
          </SummaryRow>
        </>
      )}
      {job.deadline !== null && (
        <SummaryRow label={t('jobs.fields.deadline')}>{formatDate(job.deadline)}</SummaryRow>
      )}
      {job.status === 'open' && !job.is_owner && (
        <Notice tone="success" message={t('jobs.detail.escrow')} />
      )}
    </Card>
  );
}

function JobRequirements({ job: { description, skills } }: { job: Job }) {
  const { t } = useTranslation();
  if (description === '' && skills.length === 0) return null;
  return (
    <Section title={t('jobs.fields.description')}>
      <Card>
        {description !== '' && <UserText selectable>{description}</UserText>}
        <TagList tags={skills} />
      </Card>
    </Section>
  );
}
