import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReviewListScreen } from '@/components/reviews/review-list-screen';
import type { ReviewTarget } from '@/repositories/review-repository';

export default function ReviewListRoute() {
  const { t } = useTranslation();
  const { userId, role } = useLocalSearchParams<ReviewTarget>();

  return (
    <>
      <Stack.Screen options={{ title: t('reviews.title') }} />
      <ReviewListScreen userId={userId} role={role} />
    </>
  );
}
