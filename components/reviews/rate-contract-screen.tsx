import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReviewForm } from '@/components/reviews/review-form';
import { SubmittedReviews } from '@/components/reviews/submitted-reviews';
import { Button } from '@/components/ui/button';
import { FormSkeleton } from '@/components/ui/form-skeleton';
import { Column } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { StateMessage } from '@/components/ui/state-message';
import { formatDate } from '@/i18n/dates';
import { getContractReviewsQuery, type ContractReviews } from '@/repositories/review-repository';

export function RateContractScreen({ contractId }: { contractId: string }) {
  const query = useQuery(getContractReviewsQuery(contractId));
  return (
    <Screen>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(reviews) =>
          reviews.allowed_actions.includes('rate') ? (
            <ReviewForm contractId={contractId} reviews={reviews} />
          ) : (
            <RatingResult contractId={contractId} reviews={reviews} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function RatingResult({ contractId, reviews }: { contractId: string; reviews: ContractReviews }) {
  const { t } = useTranslation();
  const unavailableReason = reviews.closes_at
    ? t('reviews.closedBody', { date: formatDate(reviews.closes_at) })
    : t('reviews.incompleteBody');
  return (
    <>
      <ScrollBody>
        <Column>
          {reviews.written ? (
            <StateMessage icon="checkmark" tone="success" title={t('reviews.sent')} />
          ) : (
            <StateMessage
              icon="time-outline"
              tone="neutral"
              title={t('reviews.closedTitle')}
              message={unavailableReason}
            />
          )}
        </Column>
        <SubmittedReviews reviews={reviews} />
      </ScrollBody>
      <Footer>
        <Button
          label={t('reviews.backToContract')}
          onPress={() => router.dismissTo(`/contracts/${contractId}`)}
        />
      </Footer>
    </>
  );
}
