import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSearchDescription } from '@/components/discovery/use-search-description';
import { PushPermissionStatus } from '@/components/notifications/push-permission';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { ScrollBody } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { StateMessage } from '@/components/ui/state-message';
import { getSavedSearchesQuery, type SavedSearch } from '@/repositories/saved-search-repository';

export function SavedSearchList() {
  const { t } = useTranslation();
  const query = useQuery(getSavedSearchesQuery());
  return (
    <QueryView query={query} skeleton={<RowsSkeleton />}>
      {(searches) => (
        <ScrollBody onRefresh={query.refetch}>
          {searches.some((search) => search.sends_alerts) && (
            <PushPermissionStatus reason="savedSearch" />
          )}
          {searches.length > 0 ? (
            <RowGroup>
              {searches.map((search) => (
                <SavedSearchRow key={search.id} search={search} />
              ))}
            </RowGroup>
          ) : (
            <StateMessage
              icon="notifications-outline"
              title={t('discovery.searches.emptyTitle')}
              message={t('discovery.searches.emptyBody')}
              action={{
                label: t('discovery.jobs.browse'),
                onPress: () => router.dismissTo('/jobs'),
              }}
            />
          )}
        </ScrollBody>
      )}
    </QueryView>
  );
}

function SavedSearchRow({ search }: { search: SavedSearch }) {
  const { t } = useTranslation();
  const { title, details } = useSearchDescription(search);
  const alertState = search.sends_alerts ? [] : [t('discovery.searches.alertsOff')];
  return (
    <ListRow
      icon={search.sends_alerts ? 'notifications-outline' : 'notifications-off-outline'}
      tone={search.sends_alerts ? 'primary' : 'neutral'}
      title={title}
      subtitle={[...details, ...alertState].join(' · ')}
      onPress={() => router.push(`/saved/searches/${search.id}`)}
    />
  );
}
