import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditProposalScreen } from '@/components/proposals/edit-proposal-screen';

export default function EditProposalRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.form.editTitle') }} />
      <EditProposalScreen proposalId={id} />
    </>
  );
}
