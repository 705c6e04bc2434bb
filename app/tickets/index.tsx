import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TicketListScreen } from '@/components/tickets/ticket-list-screen';

export default function TicketListRoute() {
  const { t } = useTranslation();

  return (
    <>
      <Stack.Screen options={{ title: t('tickets.title') }} />
      <TicketListScreen />
    </>
  );
}
