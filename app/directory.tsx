import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Directory } from '@/components/profiles/directory-screen';
import { Screen } from '@/components/ui/screen';

export default function DirectoryRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('jobs.mine.sections.freelancers') }} />
      <Screen>
        <Directory />
      </Screen>
    </>
  );
}
