import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SavedScreen } from '@/components/discovery/saved-screen';

export default function SavedRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('discovery.title') }} />
      <SavedScreen />
    </>
  );
}
