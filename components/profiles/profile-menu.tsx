import { router, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { SaveButton } from '@/components/discovery/save-button';
import { createShareItem } from '@/components/discovery/share-item';
import { SafetyMenu } from '@/components/moderation/safety-menu';
import { Row } from '@/components/ui/layout';
import { useOptionalUser } from '@/hooks/use-session';
import type { Profile } from '@/repositories/profile-repository';

type ProfileMenuProps = { profile: Profile; role: Schemas['Role'] };

/** Puts the overflow menu of either kind of profile in the screen's header. */
export function ProfileMenu({ profile, role }: ProfileMenuProps) {
  const { t } = useTranslation();
  const isOwn = useOptionalUser()?.id === profile.id;
  const items = [createShareItem(profile.name, `/${role}s/${profile.id}`)];

  if (isOwn && role === 'freelancer') {
    items.push({
      title: t('profiles.portfolio.add'),
      icon: 'images-outline',
      onPress: () => router.push('/profile/portfolio/new'),
    });
  }

  const actions = (
    <Row gap="none">
      {!isOwn && role === 'freelancer' && <SaveButton kind="freelancers" itemId={profile.id} />}
      <SafetyMenu subject={{ kind: 'profile', id: profile.id }} owner={profile} items={items} />
    </Row>
  );
  return <Stack.Screen options={{ headerRight: () => actions }} />;
}
