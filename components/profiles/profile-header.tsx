import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarEditor } from '@/components/profiles/avatar-editor';
import { describeMembership } from '@/components/profiles/describe-membership';
import { ProfileBanner } from '@/components/profiles/profile-banner';
import { StatusPill } from '@/components/ui/badges';
import { Card } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Icon } from '@/components/ui/icon';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Avatar, PersonName } from '@/components/ui/person';
import { CardsSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text, UserText } from '@/components/ui/text';
import { AVATAR_SIZES, RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useOptionalUser } from '@/hooks/use-session';
import { createStylesHook } from '@/hooks/use-theme';
import type { Profile } from '@/repositories/profile-repository';

type ProfileHeaderProps = PropsWithChildren<{ profile: Profile; headline?: string }>;

/** `children` are the Figures that follow the rating. */
export function ProfileHeader({ profile, headline, children }: ProfileHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = useOptionalUser()?.id === profile.id;

  return (
    <Card gap="none" style={styles.card}>
      <ProfileBanner />
      <Column gap="md" style={styles.content}>
        <Row justify="space-between" align="flex-end">
          <View style={styles.avatar}>
            {isOwn ? <AvatarEditor /> : <Avatar person={profile} size="lg" />}
          </View>
          {profile.is_verified && <StatusPill label={t('common.person.verified')} tone="primary" />}
        </Row>
        <Column gap="xs">
          <Column>
            <PersonName person={profile} role="heading" variant="title" numberOfLines={3} />
            {headline ? <UserText align="start">{headline}</UserText> : null}
          </Column>
          <Row gap="xs">
            <Icon name="location-outline" size="sm" color="secondary" />
            <Text variant="caption" color="secondary">
              {describeMembership(profile.country, profile.member_since)}
            </Text>
          </Row>
        </Column>
        <Divider />
        <Row wraps align="flex-start">
          <RatingFigure profile={profile} />
          {children}
        </Row>
      </Column>
    </Card>
  );
}

function RatingFigure({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const count = profile.rating_count;
  if (count === 0) {
    return <Figure label={t('profiles.figures.noReviews')} value={t('common.person.noRating')} />;
  }
  return (
    <Figure
      label={t('profiles.figures.reviewCount', { count })}
      value={
        <Row gap="xs">
          <Icon name="star" size="sm" color="star" />
          <Text variant="heading">{profile.rating_avg.toFixed(1)}</Text>
        </Row>
      }
    />
  );
}

export function ProfileSkeleton() {
  return (
    <>
      <Skeleton>
        <Card gap="lg">
          <SkeletonBlock height={SIZES.profileBanner} />
          <SkeletonBlock width="50%" height={SPACING.xl} />
          <SkeletonBlock width="75%" />
          <SkeletonBlock height={AVATAR_SIZES.md} />
        </Card>
      </Skeleton>
      <CardsSkeleton count={2} />
    </>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { padding: SPACING.none, overflow: 'hidden' },
    // The content overlaps the banner as a whole: Android ignores touches outside a parent.
    content: { marginTop: -AVATAR_SIZES.lg / 2, padding: SPACING.lg, paddingTop: SPACING.none },
    avatar: { padding: SPACING.xs, borderRadius: RADIUS.full, backgroundColor: colors.surface },
  }),
);
