import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '@/api/query-client';
import { JobCard } from '@/components/jobs/job-card';
import { ProfileHeader, ProfileSkeleton } from '@/components/profiles/profile-header';
import { ProfileMenu } from '@/components/profiles/profile-menu';
import { ProfileReviews } from '@/components/reviews/profile-reviews';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { QueryFallback, QueryView } from '@/components/ui/query-view';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { getJobFeedQuery } from '@/repositories/job-repository';
import { getEmployerQuery } from '@/repositories/profile-repository';

export function EmployerScreen({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getEmployerQuery(userId));
  return (
    <Screen>
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <>
            <ProfileMenu profile={profile} role="employer" />
            <ScrollBody onRefresh={() => invalidateResources(['employers', 'jobs', 'reviews'])}>
              <ProfileHeader profile={profile}>
                <Figure
                  label={t('jobs.detail.postedJobs')}
                  value={String(profile.posted_job_count)}
                />
                {profile.hire_rate_percent !== null && (
                  <Figure
                    label={t('jobs.detail.hireRate')}
                    value={`${profile.hire_rate_percent}%`}
                  />
                )}
              </ProfileHeader>
              <ProfileReviews userId={userId} role="employer" rating={profile} />
              <OpenJobsSection employerId={userId} />
            </ScrollBody>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function OpenJobsSection({ employerId }: { employerId: string }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getJobFeedQuery({ employer_id: employerId }));
  return (
    <Section title={t('profiles.employer.openJobs')}>
      {query.data?.map((job) => <JobCard key={job.id} job={job} />) ?? (
        <QueryFallback query={query} skeleton={<CardsSkeleton count={1} />} />
      )}
      {query.data?.length === 0 && (
        <Card>
          <Text variant="detail" color="secondary">
            {t('profiles.employer.noOpenJobs')}
          </Text>
        </Card>
      )}
      {query.hasNextPage && (
        <Button
          variant="plain"
          requiresNetwork
          isLoading={query.isFetchingNextPage}
          label={t('common.actions.showMore')}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
