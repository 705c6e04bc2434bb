import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SanctionHeading } from '@/components/moderation/sanction-heading';
import { Card } from '@/components/ui/card';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { UserText } from '@/components/ui/text';
import { getSanctionsQuery } from '@/repositories/moderation-repository';

export function SanctionListScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getSanctionsQuery());
  return (
    <Screen>
      <PagedList
        query={query}
        renderItem={(sanction) => (
          <Card onPress={() => router.push(`/decisions/${sanction.id}`)}>
            <SanctionHeading sanction={sanction} />
            <UserText variant="detail" color="secondary" numberOfLines={2}>
              {sanction.reason}
            </UserText>
          </Card>
        )}
        empty={
          <StateMessage
            icon="shield-checkmark-outline"
            tone="success"
            title={t('moderation.sanctions.emptyTitle')}
            message={t('moderation.sanctions.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
