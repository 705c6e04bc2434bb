import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { UnblockButton } from '@/components/moderation/block-sheets';
import { ListRow } from '@/components/ui/list-row';
import { PagedList } from '@/components/ui/paged-list';
import { Avatar } from '@/components/ui/person';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { formatDate } from '@/i18n/dates';
import { getBlocksQuery } from '@/repositories/moderation-repository';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getBlocksQuery());
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={({ user, created_at }) => (
          <ListRow
            leading={<Avatar person={user} size="sm" />}
            title={user.name}
            subtitle={t('moderation.blocked.since', { date: formatDate(created_at) })}
            // The list recycles rows, and the key keeps an open sheet from passing to another user.
            trailing={<UnblockButton key={user.id} user={user} isCompact />}
          />
        )}
        empty={
          <StateMessage
            icon="people-outline"
            title={t('moderation.blocked.emptyTitle')}
            message={t('moderation.blocked.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
