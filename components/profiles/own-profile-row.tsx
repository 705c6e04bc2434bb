import { useTranslation } from 'react-i18next';

import { openProfile } from '@/components/profiles/profile-link';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentUser } from '@/hooks/use-session';

export function OwnProfileRow() {
  const { t } = useTranslation();
  const { id, active_role: role } = useCurrentUser();
  return (
    <ListRow
      icon="person-circle-outline"
      title={t('profiles.own.title')}
      subtitle={t(`profiles.own.subtitles.${role}`)}
      onPress={() => openProfile(id, role)}
    />
  );
}
