import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JobCard } from '@/components/jobs/job-card';
import { PagedList } from '@/components/ui/paged-list';
import { StateMessage } from '@/components/ui/state-message';
import { useCurrentUser } from '@/hooks/use-session';
import type { JobFilters } from '@/repositories/job-repository';
import { getFreelancerQuery } from '@/repositories/profile-repository';
import { getRecommendedJobsQuery } from '@/repositories/recommendation-repository';

export type FeedProps = {
  filters: JobFilters;
  /** The empty state of a filtered list; null while no filter is set. */
  noMatchState: ReactElement | null;
};

export function RecommendedFeed({ filters, noMatchState }: FeedProps) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getRecommendedJobsQuery(filters));
  const profile = useQuery(getFreelancerQuery(useCurrentUser().id)).data;
  const state = profile?.skills.length === 0 ? 'noSkills' : 'noJobs';
  const skillsPrompt = (
    <StateMessage
      icon="sparkles-outline"
      title={t(`discovery.forYou.${state}.title`)}
      message={t(`discovery.forYou.${state}.body`)}
      action={{
        label: t('discovery.forYou.addSkills'),
        onPress: () => router.push('/profile/edit'),
      }}
    />
  );
  return (
    <PagedList
      query={query}
      renderItem={(job) => <JobCard job={job} />}
      empty={state === 'noJobs' && noMatchState ? noMatchState : skillsPrompt}
    />
  );
}
