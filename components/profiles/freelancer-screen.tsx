import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { invalidateResources } from '@/api/query-client';
import { PortfolioSection } from '@/components/profiles/portfolio-section';
import { ProfileHeader, ProfileSkeleton } from '@/components/profiles/profile-header';
import { ProfileMenu } from '@/components/profiles/profile-menu';
import { InviteSheet } from '@/components/proposals/invite-sheet';
import { ProfileReviews } from '@/components/reviews/profile-reviews';
import { TagList } from '@/components/ui/badges';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Figure } from '@/components/ui/figure';
import { Money } from '@/components/ui/money';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Footer, Screen, ScrollBody } from '@/components/ui/screen';
import { UserText } from '@/components/ui/text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useAppMode } from '@/hooks/use-session';
import { getFreelancerQuery, type FreelancerProfile } from '@/repositories/profile-repository';

// A longer bio would push the reviews far below the first screen.
const MAX_UNCOLLAPSED_BIO_LENGTH = 320;
const COLLAPSED_BIO_LINE_COUNT = 5;

type ProfileProps = { profile: FreelancerProfile };

export function FreelancerScreen({ userId }: { userId: string }) {
  const query = useQuery(getFreelancerQuery(userId));
  return (
    <Screen>
      <QueryView query={query} skeleton={<ProfileSkeleton />}>
        {(profile) => (
          <>
            <ProfileMenu profile={profile} role="freelancer" />
            <ScrollBody onRefresh={() => invalidateResources(['freelancers', 'reviews'])}>
              <FreelancerHeader profile={profile} />
              <MissingDetailsNotice profile={profile} />
              <PortfolioSection profile={profile} />
              <AboutSection profile={profile} />
              <ProfileReviews userId={userId} role="freelancer" rating={profile} />
            </ScrollBody>
            <FreelancerFooter profile={profile} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function FreelancerHeader({ profile }: ProfileProps) {
  const { t } = useTranslation();
  const { hourly_rate: rate, currency, portfolio } = profile;
  return (
    <ProfileHeader profile={profile} headline={profile.headline}>
      {rate !== null && (
        <Figure
          label={t('profiles.figures.perHour')}
          value={<Money amount={rate} currency={currency} variant="heading" align="center" />}
        />
      )}
      <Figure label={t('profiles.figures.portfolio')} value={String(portfolio.length)} />
    </ProfileHeader>
  );
}

function MissingDetailsNotice({ profile }: ProfileProps) {
  const { t } = useTranslation();
  if (profile.headline) return null;
  if (profile.allowed_actions.includes('edit')) {
    return (
      <Notice tone="warning" icon="eye-off-outline" message={t('profiles.freelancer.unlisted')} />
    );
  }
  // After a takedown, the bio says that the content was removed.
  if (profile.bio) return null;
  return (
    <Notice tone="neutral" icon="person-outline" message={t('profiles.freelancer.noDetails')} />
  );
}

function AboutSection({ profile: { bio, skills } }: ProfileProps) {
  const { t } = useTranslation();
  const expansion = useDisclosure();
  const isCollapsed = bio.length > MAX_UNCOLLAPSED_BIO_LENGTH && !expansion.isOpen;
  if (!bio && skills.length === 0) return null;
  return (
    <Section title={t('profiles.freelancer.about')}>
      <Card>
        {bio ? (
          <UserText selectable numberOfLines={isCollapsed ? COLLAPSED_BIO_LINE_COUNT : undefined}>
            {bio}
          </UserText>
        ) : null}
        {isCollapsed && (
          <Button
            variant="plain"
            isCompact
            label={t('profiles.freelancer.readMore')}
            onPress={expansion.open}
          />
        )}
        <TagList tags={skills} />
      </Card>
    </Section>
  );
}

function FreelancerFooter({ profile }: ProfileProps) {
  const { t } = useTranslation();
  const mode = useAppMode();
  const inviteSheet = useDisclosure();

  if (profile.allowed_actions.includes('edit')) {
    return (
      <Footer>
        <Button
          icon="create-outline"
          label={t('profiles.editor.title')}
          onPress={() => router.push('/profile/edit')}
        />
      </Footer>
    );
  }
  const isHiring = mode === 'employer' || mode === 'guest';
  if (!isHiring || !profile.allowed_actions.includes('invite')) return null;
  return (
    <Footer>
      <Button
        label={t('profiles.freelancer.invite')}
        requiresNetwork
        onPress={mode === 'guest' ? () => router.push('/sign-in') : inviteSheet.open}
      />
      <InviteSheet isOpen={inviteSheet.isOpen} onClose={inviteSheet.close} freelancer={profile} />
    </Footer>
  );
}
