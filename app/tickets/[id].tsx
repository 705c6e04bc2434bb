import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TicketScreen } from '@/components/tickets/ticket-screen';

export default function TicketRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <>
      <Stack.Screen options={{ title: t('tickets.ticketTitle') }} />
      <TicketScreen ticketId={id} />
    </>
  );
}
