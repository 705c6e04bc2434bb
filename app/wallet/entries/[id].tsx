import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EntryScreen } from '@/components/wallet/entry-screen';

export default function WalletEntryRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('wallet.entry.title') }} />
      <EntryScreen entryId={id} />
    </>
  );
}
