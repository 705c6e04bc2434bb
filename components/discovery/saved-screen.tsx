import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedSearchList } from '@/components/discovery/saved-search-list';
import { JobCard } from '@/components/jobs/job-card';
import { FreelancerCard } from '@/components/profiles/freelancer-card';
import { SegmentedControl } from '@/components/ui/choices';
import { PagedList } from '@/components/ui/paged-list';
import { Screen, Toolbar } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { useAppMode } from '@/hooks/use-session';
import {
  getSavedFreelancersQuery,
  getSavedJobsQuery,
  type SavedKind,
} from '@/repositories/saved-item-repository';

const SEGMENTS = ['jobs', 'searches', 'freelancers'] as const;

const BROWSE_ACTIONS: Record<SavedKind, () => void> = {
  jobs: () => router.dismissTo('/jobs'),
  freelancers: () => router.push('/directory'),
};

export function SavedScreen() {
  const { t } = useTranslation();
  const isEmployer = useAppMode() === 'employer';
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>(
    isEmployer ? 'freelancers' : 'jobs',
  );
  const options = SEGMENTS.map((value) => ({ value, label: t(`discovery.${value}.segment`) }));
  return (
    <Screen>
      <Toolbar>
        <SegmentedControl options={options} value={segment} onChange={setSegment} />
      </Toolbar>
      {segment === 'jobs' && <SavedJobList />}
      {segment === 'searches' && <SavedSearchList />}
      {segment === 'freelancers' && <SavedFreelancerList />}
    </Screen>
  );
}

function SavedJobList() {
  const query = useInfiniteQuery(getSavedJobsQuery());
  return (
    <PagedList
      query={query}
      renderItem={(job) => <JobCard job={job} />}
      empty={<EmptyState kind="jobs" />}
    />
  );
}

function SavedFreelancerList() {
  const query = useInfiniteQuery(getSavedFreelancersQuery());
  return (
    <PagedList
      query={query}
      renderItem={(freelancer) => <FreelancerCard freelancer={freelancer} />}
      empty={<EmptyState kind="freelancers" />}
    />
  );
}

function EmptyState({ kind }: { kind: SavedKind }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="bookmark-outline"
      title={t(`discovery.${kind}.emptyTitle`)}
      message={t(`discovery.${kind}.emptyBody`)}
      action={{ label: t(`discovery.${kind}.browse`), onPress: BROWSE_ACTIONS[kind] }}
    />
  );
}
