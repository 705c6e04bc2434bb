import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getSearchFilters } from '@/components/discovery/search-filters';
import { useSearchDescription } from '@/components/discovery/use-search-description';
import { JobCard } from '@/components/jobs/job-card';
import { IconAction } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DetailSkeleton } from '@/components/ui/detail-skeleton';
import { Column, Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { NotFoundState, StateMessage } from '@/components/ui/state-message';
import { Text, UserText } from '@/components/ui/text';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { getJobFeedQuery } from '@/repositories/job-repository';
import {
  deleteSavedSearch,
  getSavedSearchesQuery,
  setSearchAlerts,
  type SavedSearch,
} from '@/repositories/saved-search-repository';
import { navigateBack } from '@/utils/navigation';

type SearchProps = { search: SavedSearch };

export function SavedSearchScreen({ searchId }: { searchId: string }) {
  const query = useQuery(getSavedSearchesQuery());
  return (
    <Screen>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(searches) => {
          const search = searches.find(({ id }) => id === searchId);
          return search ? <SearchResults search={search} /> : <NotFoundState />;
        }}
      </QueryView>
    </Screen>
  );
}

function SearchResults({ search }: SearchProps) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getJobFeedQuery(getSearchFilters(search)));
  return (
    <PagedList
      query={query}
      renderItem={(job) => <JobCard job={job} />}
      header={<SearchSettings search={search} />}
      empty={
        <StateMessage
          icon="search-outline"
          tone="neutral"
          title={t('discovery.searches.noJobsTitle')}
          message={t('discovery.searches.noJobsBody')}
        />
      }
    />
  );
}

function SearchSettings({ search }: SearchProps) {
  const { t } = useTranslation();
  const { title, details } = useSearchDescription(search);
  const isOnline = useIsOnline();
  const alerts = useAction((sendsAlerts: boolean) => setSearchAlerts(search.id, sendsAlerts));
  return (
    <>
      <Row align="flex-start">
        <Column grows>
          <UserText role="heading" variant="title" align="start">
            {title}
          </UserText>
          {details.length > 0 && (
            <Text variant="detail" color="secondary">
              {details.join(' · ')}
            </Text>
          )}
        </Column>
        <DeleteSearchAction search={search} />
      </Row>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title={t('discovery.searches.alerts')}
          value={alerts.isPending ? alerts.variables : search.sends_alerts}
          subtitle={isOnline ? undefined : t('common.states.offlineAction')}
          isDisabled={!isOnline || alerts.isPending}
          onChange={alerts.mutate}
        />
      </RowGroup>
    </>
  );
}

function DeleteSearchAction({ search }: SearchProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  async function deleteSearch() {
    await deleteSavedSearch(search.id);
    showSuccessToast(t('discovery.searches.deleted'));
    navigateBack();
  }

  return (
    <>
      <IconAction
        icon="trash-outline"
        color="danger"
        label={t('discovery.searches.delete')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('discovery.searches.deleteTitle')}
        message={t('discovery.searches.deleteBody')}
        confirmLabel={t('discovery.searches.confirmDelete')}
        isDestructive
        onConfirm={deleteSearch}
      />
    </>
  );
}
