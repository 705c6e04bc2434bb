import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DocumentListScreen } from '@/components/documents/document-list-screen';

export default function DocumentListRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('documents.title') }} />
      <DocumentListScreen />
    </>
  );
}
