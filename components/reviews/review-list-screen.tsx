import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ReviewCard } from '@/components/reviews/review-card';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { getReviewsQuery, type ReviewTarget } from '@/repositories/review-repository';

export function ReviewListScreen(target: ReviewTarget) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getReviewsQuery(target));
  return (
    <Screen>
      <PagedList
        query={query}
        renderItem={(review) => <ReviewCard review={review} />}
        empty={
          <StateMessage
            icon="star-outline"
            title={t('reviews.emptyTitle')}
            message={t('reviews.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
