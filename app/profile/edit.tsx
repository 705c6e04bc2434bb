import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditProfileScreen } from '@/components/profiles/edit-profile-screen';

export default function EditProfileRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('profiles.editor.title') }} />
      <EditProfileScreen />
    </>
  );
}
