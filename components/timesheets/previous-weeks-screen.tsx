import { useInfiniteQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { WeekRow } from '@/components/timesheets/week-row';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { getPreviousWeeksQuery } from '@/repositories/timesheet-repository';

export function PreviousWeeksScreen({ contractId }: { contractId: string }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getPreviousWeeksQuery(contractId));

  return (
    <Screen>
      <Stack.Screen options={{ title: t('timesheets.weeks.previous') }} />
      <PagedList
        query={query}
        layout="rows"
        renderItem={(week) => <WeekRow week={week} />}
        empty={
          <StateMessage
            icon="calendar-outline"
            title={t('timesheets.weeks.empty')}
            message={t('timesheets.weeks.emptyNote')}
          />
        }
      />
    </Screen>
  );
}
