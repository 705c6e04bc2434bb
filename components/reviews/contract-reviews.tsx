import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SubmittedReviews } from '@/components/reviews/submitted-reviews';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/i18n/dates';
import { getContractReviewsQuery } from '@/repositories/review-repository';

/** The prompt to rate a completed contract, or its reviews. */
export function ContractReviews({ contractId }: { contractId: string }) {
  const query = useQuery(getContractReviewsQuery(contractId));
  return (
    <QueryView query={query} skeleton={<CardsSkeleton count={1} />}>
      {(reviews) =>
        reviews.allowed_actions.includes('rate') && reviews.closes_at ? (
          <RatingPrompt
            contractId={contractId}
            name={reviews.target.name}
            closesAt={reviews.closes_at}
          />
        ) : (
          <SubmittedReviews reviews={reviews} />
        )
      }
    </QueryView>
  );
}

type RatingPromptProps = { contractId: string; name: string; closesAt: string };

function RatingPrompt({ contractId, name, closesAt }: RatingPromptProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile name="star" tone="warning" />
        <Column grows>
          <Text weight="semibold">{t('reviews.question', { name })}</Text>
          <Text variant="caption" color="secondary">
            {t('reviews.promptNote', { date: formatDate(closesAt) })}
          </Text>
        </Column>
      </Row>
      <Button
        isCompact
        label={t('reviews.rate')}
        onPress={() => router.push(`/contracts/${contractId}/rate`)}
      />
    </Card>
  );
}
