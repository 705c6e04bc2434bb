import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openReport } from '@/components/moderation/open-report';
import { ProfileLink } from '@/components/profiles/profile-link';
import { Stars } from '@/components/reviews/stars';
import { IconAction } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Avatar, PersonName } from '@/components/ui/person';
import { Text, UserText } from '@/components/ui/text';
import { useOptionalUser } from '@/hooks/use-session';
import { formatDate } from '@/i18n/dates';
import type { Review } from '@/repositories/review-repository';

export function ReviewCard({ review }: { review: Review }) {
  const { t } = useTranslation();
  const isOwn = useOptionalUser()?.id === review.author.id;
  const author = (
    <Row gap="md">
      <Avatar person={review.author} size="sm" />
      <Column grows>
        <PersonName person={review.author} weight="medium" />
        <UserText variant="caption" color="secondary" align="start" numberOfLines={1}>
          {review.job_title}
        </UserText>
      </Column>
    </Row>
  );
  return (
    <Card gap="sm">
      <Row gap="md">
        {review.is_author_deleted ? (
          <View style={styles.author}>{author}</View>
        ) : (
          <ProfileLink
            userId={review.author.id}
            userRole={review.author_role}
            style={styles.author}
          >
            {author}
          </ProfileLink>
        )}
        {!isOwn && (
          <IconAction
            icon="flag-outline"
            color="outline"
            label={t('moderation.report.titles.review')}
            onPress={() => openReport({ kind: 'review', id: review.id })}
          />
        )}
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

const styles = StyleSheet.create({
  author: { flex: 1 },
});
