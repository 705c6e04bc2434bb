import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EditPortfolioItemScreen } from '@/components/profiles/portfolio-form-screens';

export default function EditPortfolioItemRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      <Stack.Screen options={{ title: t('profiles.portfolio.edit') }} />
      <EditPortfolioItemScreen itemId={id} />
    </>
  );
}
