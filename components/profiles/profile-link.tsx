import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';

export function openProfile(userId: string, role: Schemas['Role']): void {
  router.push(role === 'freelancer' ? `/freelancers/${userId}` : `/employers/${userId}`);
}

type ProfileLinkProps = Pick<TouchableProps, 'style' | 'children'> & {
  userId: string;
  userRole: Schemas['Role'];
};

export function ProfileLink({ userId, userRole, ...props }: ProfileLinkProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      {...props}
      role="link"
      accessibilityHint={t('profiles.open')}
      hitSlop={SPACING.xs}
      onPress={() => openProfile(userId, userRole)}
    />
  );
}
