import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '@/api/query-client';
import { OwnJobCard } from '@/components/jobs/own-job-card';
import { Directory } from '@/components/profiles/directory-screen';
import { Button } from '@/components/ui/button';
import { Chip, ChipBar, SegmentedControl } from '@/components/ui/choices';
import { PagedList } from '@/components/ui/paged-list';
import { TabScreen, Toolbar } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import {
  getOwnJobCountsQuery,
  getOwnJobsQuery,
  type JobStatus,
} from '@/repositories/job-repository';

const SECTIONS = ['myJobs', 'freelancers'] as const;
const STATUSES: readonly JobStatus[] = ['open', 'draft', 'filled', 'closed'];

function openJobForm() {
  router.push('/jobs/new');
}

export function MyJobsScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('myJobs');
  return (
    <TabScreen
      title={t(`common.tabs.${section}`)}
      action={
        <Button
          label={t('jobs.mine.new')}
          accessibleName={t('jobs.form.newTitle')}
          icon="add"
          isCompact
          onPress={openJobForm}
        />
      }
    >
      <Toolbar>
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`jobs.mine.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </Toolbar>
      {section === 'myJobs' ? <OwnJobs /> : <Directory />}
    </TabScreen>
  );
}

function OwnJobs() {
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState<JobStatus>('open');
  const { data: counts } = useQuery(getOwnJobCountsQuery());

  function getChipLabel(status: JobStatus): string {
    const label = t(`jobs.mine.tabs.${status}`);
    return counts?.[status] ? `${label} (${counts[status]})` : label;
  }

  return (
    <>
      <Toolbar>
        <ChipBar>
          {STATUSES.map((status) => (
            <Chip
              key={status}
              label={getChipLabel(status)}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </ChipBar>
      </Toolbar>
      <OwnJobList key={selectedStatus} status={selectedStatus} />
    </>
  );
}

function OwnJobList({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getOwnJobsQuery(status));
  return (
    <PagedList
      query={query}
      onRefresh={() => invalidateResources(['jobs'])}
      renderItem={(job) => <OwnJobCard job={job} />}
      empty={
        <StateMessage
          icon="albums-outline"
          title={t(`jobs.mine.emptyTitles.${status}`)}
          message={t(`jobs.mine.emptyBodies.${status}`)}
          action={{ label: t('jobs.actions.post'), variant: 'secondary', onPress: openJobForm }}
        />
      }
    />
  );
}
