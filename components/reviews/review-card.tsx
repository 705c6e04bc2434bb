import { Stars } from '@/components/reviews/stars';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Avatar, PersonName } from '@/components/ui/person';
import { Text, UserText } from '@/components/ui/text';
import { formatDate } from '@/i18n/dates';
import type { Review } from '@/repositories/review-repository';

export function ReviewCard({ review }: { review: Review }) {
  return (
    <Card gap="sm">
      <Row gap="md">
        <Avatar person={review.author} size="sm" />
        <Column grows>
          <PersonName person={review.author} weight="medium" />
          <UserText variant="caption" color="secondary" align="start" numberOfLines={1}>
            {review.job_title}
          </UserText>
        </Column>
      </Row>
      <Row>
        <Stars value={review.stars} />
        <Text variant="caption" color="secondary">
          {formatDate(review.created_at)}
        </Text>
      </Row>
      {review.comment ? <UserText variant="detail">{review.comment}</UserText> : null}
    </Card>
  );
}
