import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { parseComparedIds } from '@/components/proposals/comparison';
import { ComparisonScreen } from '@/components/proposals/comparison-screen';

export default function ComparisonRoute() {
  const { t } = useTranslation();
  const { ids } = useLocalSearchParams<{ ids?: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('proposals.comparison.title') }} />
      <ComparisonScreen proposalIds={parseComparedIds(ids)} />
    </>
  );
}
