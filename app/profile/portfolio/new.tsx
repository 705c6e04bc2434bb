import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NewPortfolioItemScreen } from '@/components/profiles/portfolio-form-screens';

export default function NewPortfolioItemRoute() {
  const { t } = useTranslation();
  return (
    <>
      <Stack.Screen options={{ title: t('profiles.portfolio.add') }} />
      <NewPortfolioItemScreen />
    </>
  );
}
