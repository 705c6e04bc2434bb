import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SavedSearchScreen } from '@/components/discovery/saved-search-screen';

export default function SavedSearchRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('discovery.searches.title') }} />
      <SavedSearchScreen searchId={id} />
    </>
  );
}
