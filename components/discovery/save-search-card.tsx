import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { createFilterKey, getSearchFilters } from '@/components/discovery/search-filters';
import { PushPermissionStatus } from '@/components/notifications/push-permission';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { showSuccessToast, useAction } from '@/components/ui/toast';
import { useAppMode } from '@/hooks/use-session';
import type { JobFilters } from '@/repositories/job-repository';
import { getSavedSearchesQuery, saveSearch } from '@/repositories/saved-search-repository';

/** The header of a filtered feed. After a save it asks for the push permission. */
export function SaveSearchCard({ filters }: { filters: JobFilters }) {
  const { t } = useTranslation();
  const isGuest = useAppMode() === 'guest';
  const searches = useQuery({ ...getSavedSearchesQuery(), enabled: !isGuest }).data;
  const savedSearch = searches?.find(
    (search) => createFilterKey(getSearchFilters(search)) === createFilterKey(filters),
  );
  const save = useAction(async () => {
    await saveSearch(filters);
    showSuccessToast(t('discovery.searches.saved'));
  });

  if (!savedSearch) {
    return (
      <Button
        variant="secondary"
        isCompact
        icon="notifications-outline"
        label={t('discovery.searches.save')}
        isLoading={save.isPending}
        requiresNetwork
        onPress={isGuest ? () => router.push('/sign-in') : save.mutate}
      />
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon="checkmark-circle-outline"
          tone="success"
          title={t('discovery.searches.isSaved')}
          subtitle={t(`discovery.searches.${savedSearch.sends_alerts ? 'alertsOn' : 'alertsOff'}`)}
          onPress={() => router.push(`/saved/searches/${savedSearch.id}`)}
        />
      </RowGroup>
      {save.isSuccess && <PushPermissionStatus reason="savedSearch" />}
    </>
  );
}
