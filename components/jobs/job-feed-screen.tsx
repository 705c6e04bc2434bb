import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JobCard } from '@/components/jobs/job-card';
import { JobFilterButton } from '@/components/jobs/job-filter-button';
import { useCategoryOptions } from '@/components/jobs/use-category-options';
import { Chip, ChipBar } from '@/components/ui/choices';
import { Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { TabScreen, Toolbar } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { StateMessage } from '@/components/ui/state-message';
import { getJobFeedQuery, type JobFilters } from '@/repositories/job-repository';

export function JobFeedScreen() {
  const { t } = useTranslation();
  const categories = useCategoryOptions();
  const [filters, setFilters] = useState<JobFilters>({});

  function changeFilters(changes: JobFilters) {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }));
  }

  return (
    <TabScreen title={t('common.tabs.jobs')}>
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
          {[{ value: undefined, label: t('jobs.feed.allCategories') }, ...categories].map(
            ({ value, label }) => (
              <Chip
                key={label}
                label={label}
                isSelected={filters.category_id === value}
                onPress={() => changeFilters({ category_id: value })}
              />
            ),
          )}
        </ChipBar>
      </Toolbar>
      {/* Other filters make another list, which starts at its top. */}
      <JobFeed key={JSON.stringify(filters)} filters={filters} onClear={() => setFilters({})} />
    </TabScreen>
  );
}

function JobFeed({ filters, onClear }: { filters: JobFilters; onClear: () => void }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getJobFeedQuery(filters));
  const empty = Object.values(filters).some(Boolean) ? (
    <StateMessage
      icon="search-outline"
      tone="neutral"
      title={t('jobs.feed.noMatchTitle')}
      message={t('jobs.feed.noMatchBody')}
      action={{ label: t('jobs.feed.clearFilters'), variant: 'secondary', onPress: onClear }}
    />
  ) : (
    <StateMessage
      icon="briefcase-outline"
      title={t('jobs.feed.emptyTitle')}
      message={t('jobs.feed.emptyBody')}
      action={{ label: t('jobs.feed.refresh'), variant: 'secondary', onPress: query.refetch }}
    />
  );
  return <PagedList query={query} renderItem={(job) => <JobCard job={job} />} empty={empty} />;
}
