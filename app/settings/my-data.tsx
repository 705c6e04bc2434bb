import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MyDataScreen } from '@/components/privacy/my-data-screen';

export default function MyDataRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('privacy.export.title') }} />
      <MyDataScreen />
    </>
  );
}
