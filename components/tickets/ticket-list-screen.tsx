import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TicketHeading } from '@/components/tickets/ticket-heading';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PagedList } from '@/components/ui/paged-list';
import { Footer, Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { formatTimeAgo } from '@/i18n/dates';
import { getTicketsQuery } from '@/repositories/ticket-repository';

export function TicketListScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getTicketsQuery());
  return (
    <Screen>
      <PagedList
        query={query}
        renderItem={(ticket) => (
          <Card onPress={() => router.push(`/tickets/${ticket.id}`)}>
            <TicketHeading ticket={ticket} caption={formatTimeAgo(ticket.updated_at)} />
          </Card>
        )}
        empty={
          <StateMessage
            icon="headset-outline"
            title={t('tickets.emptyTitle')}
            message={t('tickets.emptyBody')}
          />
        }
      />
      <Footer>
        <Button icon="add" label={t('tickets.open')} onPress={() => router.push('/tickets/new')} />
      </Footer>
    </Screen>
  );
}
