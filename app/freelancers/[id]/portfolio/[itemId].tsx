import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PortfolioItemScreen } from '@/components/profiles/portfolio-item-screen';

export default function PortfolioItemRoute() {
  const { t } = useTranslation();
  const { id, itemId } = useLocalSearchParams<{ id: string; itemId: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('profiles.portfolio.title') }} />
      <PortfolioItemScreen userId={id} itemId={itemId} />
    </>
  );
}
