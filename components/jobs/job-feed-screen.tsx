import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecommendedFeed, type FeedProps } from '@/components/discovery/recommended-feed';
import { SaveSearchCard } from '@/components/discovery/save-search-card';
import { JobCard } from '@/components/jobs/job-card';
import { JobFilterButton } from '@/components/jobs/job-filter-button';
import { useCategoryOptions } from '@/components/jobs/use-category-options';
import { IconAction } from '@/components/ui/button';
import { Chip, ChipBar } from '@/components/ui/choices';
import { Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { TabScreen, Toolbar } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { StateMessage } from '@/components/ui/state-message';
import { useAppMode } from '@/hooks/use-session';
import { getJobFeedQuery, type JobFilters } from '@/repositories/job-repository';

export function JobFeedScreen() {
  const { t } = useTranslation();
  const categories = useCategoryOptions();
  const [filters, setFilters] = useState<JobFilters>({});
  const [isRecommendedSelected, setIsRecommendedSelected] = useState(false);
  const isFreelancer = useAppMode() === 'freelancer';
  const isRecommended = isFreelancer && isRecommendedSelected;
  const Feed = isRecommended ? RecommendedFeed : JobFeed;

  function changeFilters(changes: JobFilters) {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }));
  }

  function selectScope(scope: { categoryId?: string; isRecommended?: boolean }) {
    setIsRecommendedSelected(Boolean(scope.isRecommended));
    changeFilters({ category_id: scope.categoryId });
  }

  const noMatchState = Object.values(filters).some(Boolean) ? (
    <StateMessage
      icon="search-outline"
      tone="neutral"
      title={t('jobs.feed.noMatchTitle')}
      message={t('jobs.feed.noMatchBody')}
      action={{
        label: t('jobs.feed.clearFilters'),
        variant: 'secondary',
        onPress: () => setFilters({}),
      }}
    />
  ) : null;

  return (
    <TabScreen
      title={t('common.tabs.jobs')}
      action={
        <IconAction
          icon="bookmarks-outline"
          label={t('discovery.title')}
          onPress={() => router.push('/saved')}
        />
      }
    >
      <Toolbar>
        <Row>
          <SearchField
            placeholder={t('jobs.feed.search')}
            value={filters.search ?? ''}
            onSearch={(search) => changeFilters({ search: search || undefined })}
          />
          <JobFilterButton filters={filters} onChange={changeFilters} />
        </Row>
        <ChipBar>
          <Chip
            label={t('jobs.feed.allCategories')}
            isSelected={!isRecommended && !filters.category_id}
            onPress={() => selectScope({})}
          />
          {isFreelancer && (
            <Chip
              icon="sparkles-outline"
              label={t('discovery.forYou.label')}
              isSelected={isRecommended}
              onPress={() => selectScope({ isRecommended: true })}
            />
          )}
          {categories.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={filters.category_id === value}
              onPress={() => selectScope({ categoryId: value })}
            />
          ))}
        </ChipBar>
      </Toolbar>
      {/* The key resets the scroll position when the filters change. */}
      <Feed key={JSON.stringify(filters)} filters={filters} noMatchState={noMatchState} />
    </TabScreen>
  );
}

function JobFeed({ filters, noMatchState }: FeedProps) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getJobFeedQuery(filters));
  const empty = noMatchState ?? (
    <StateMessage
      icon="briefcase-outline"
      title={t('jobs.feed.emptyTitle')}
      message={t('jobs.feed.emptyBody')}
      action={{ label: t('jobs.feed.refresh'), variant: 'secondary', onPress: query.refetch }}
    />
  );
  return (
    <PagedList
      query={query}
      renderItem={(job) => <JobCard job={job} />}
      header={noMatchState ? <SaveSearchCard filters={filters} /> : undefined}
      empty={empty}
    />
  );
}
