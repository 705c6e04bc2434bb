import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BOOKMARK_INSET, BookmarkFrame } from '@/components/discovery/save-button';
import { PortfolioImage } from '@/components/profiles/portfolio-image';
import { openProfile } from '@/components/profiles/profile-link';
import { TagList } from '@/components/ui/badges';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Money } from '@/components/ui/money';
import { Avatar, PersonName, Rating } from '@/components/ui/person';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text, UserText } from '@/components/ui/text';
import { AVATAR_SIZES } from '@/constants/theme';
import { getCountryName } from '@/i18n/countries';
import type { FreelancerSummary } from '@/repositories/profile-repository';

const MAX_SHOWN_SKILL_COUNT = 3;
const COVER_COUNT = 3;
const SKELETON_CARD_COUNT = 3;

type FreelancerCardProps = { freelancer: FreelancerSummary };

export const FreelancerCard = memo(function FreelancerCard({ freelancer }: FreelancerCardProps) {
  const { t } = useTranslation();
  const { hourly_rate: rate, currency } = freelancer;
  return (
    <BookmarkFrame kind="freelancers" itemId={freelancer.id}>
      <Card onPress={() => openProfile(freelancer.id, 'freelancer')}>
        <Row gap="md">
          <Avatar person={freelancer} />
          <Column grows>
            <Row justify="space-between" gap="xs" wraps style={styles.name}>
              <PersonName person={freelancer} />
              <Rating average={freelancer.rating_avg} count={freelancer.rating_count} />
            </Row>
            <UserText variant="detail" color="secondary" align="start" numberOfLines={2}>
              {freelancer.headline}
            </UserText>
          </Column>
        </Row>
        <Covers urls={freelancer.cover_urls} />
        <TagList tags={freelancer.skills.slice(0, MAX_SHOWN_SKILL_COUNT)} />
        <Divider />
        <Row justify="space-between" wraps>
          <Row gap="xs">
            <Icon name="location-outline" size="sm" color="secondary" />
            <Text variant="caption" color="secondary">
              {getCountryName(freelancer.country)}
            </Text>
          </Row>
          {rate !== null && (
            <Row gap="xs" align="baseline">
              <Money amount={rate} currency={currency} color="primary" />
              <Text variant="caption" color="secondary">
                {t('profiles.figures.perHour')}
              </Text>
            </Row>
          )}
        </Row>
      </Card>
    </BookmarkFrame>
  );
});

function Covers({ urls }: { urls: string[] }) {
  if (urls.length === 0) return null;
  // Empty columns keep one or two covers at the size of three.
  const columns = Array.from({ length: COVER_COUNT }, (_, index) => urls[index]);
  return (
    <Row>
      {columns.map((url, index) => (
        <Column key={index} grows>
          {url ? <PortfolioImage path={url} /> : null}
        </Column>
      ))}
    </Row>
  );
}

export function FreelancerCardsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} gap="lg">
          <Row gap="md">
            <SkeletonBlock width={AVATAR_SIZES.md} height={AVATAR_SIZES.md} />
            <Column grows gap="md">
              <SkeletonBlock width="50%" />
              <SkeletonBlock width="75%" />
            </Column>
          </Row>
          <SkeletonBlock height={AVATAR_SIZES.lg} />
          <SkeletonBlock width="60%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  name: { marginEnd: BOOKMARK_INSET },
});
