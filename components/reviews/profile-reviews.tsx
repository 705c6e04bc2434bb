import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RatingDistribution, type ProfileRating } from '@/components/reviews/rating-distribution';
import { ReviewCard } from '@/components/reviews/review-card';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryFallback } from '@/components/ui/query-view';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { getReviewsQuery, type ReviewTarget } from '@/repositories/review-repository';

const LATEST_REVIEW_COUNT = 3;

export function ProfileReviews({ rating, ...target }: ReviewTarget & { rating: ProfileRating }) {
  const { t } = useTranslation();
  return (
    <Section title={t('reviews.title')}>
      {rating.rating_count === 0 ? (
        <RowGroup>
          <ListRow
            icon="star-outline"
            tone="neutral"
            title={t('reviews.emptyTitle')}
            subtitle={t('reviews.emptyBody')}
          />
        </RowGroup>
      ) : (
        <>
          <RatingDistribution rating={rating} />
          <LatestReviews {...target} />
        </>
      )}
    </Section>
  );
}

function LatestReviews(target: ReviewTarget) {
  const { t } = useTranslation();
  const query = useInfiniteQuery(getReviewsQuery(target));
  if (!query.data) return <QueryFallback query={query} skeleton={<CardsSkeleton count={1} />} />;
  return (
    <>
      {query.data.slice(0, LATEST_REVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {query.data.length > LATEST_REVIEW_COUNT && (
        <Button
          variant="secondary"
          isCompact
          label={t('reviews.showAll')}
          onPress={() => router.push({ pathname: '/reviews', params: target })}
        />
      )}
    </>
  );
}
