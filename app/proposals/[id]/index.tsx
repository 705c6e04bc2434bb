import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProposalDetailScreen } from '@/components/proposals/proposal-detail-screen';

export default function ProposalDetailRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.detail.title') }} />
      <ProposalDetailScreen proposalId={id} />
    </>
  );
}
