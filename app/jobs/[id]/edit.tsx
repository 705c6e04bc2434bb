import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditJobScreen } from '@/components/jobs/edit-job-screen';

export default function EditJobRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('jobs.form.editTitle') }} />
      <EditJobScreen jobId={id} />
    </>
  );
}
