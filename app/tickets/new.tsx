import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { OpenTicketScreen } from '@/components/tickets/open-ticket-screen';

export default function OpenTicketRoute() {
  const { t } = useTranslation();
  const { subject, appealedItemId } = useLocalSearchParams<{
    subject?: string;
    appealedItemId?: string;
  }>();

  return (
    <>
      <Stack.Screen options={{ title: t('tickets.open') }} />
      <OpenTicketScreen initialSubject={subject} appealedItemId={appealedItemId} />
    </>
  );
}
