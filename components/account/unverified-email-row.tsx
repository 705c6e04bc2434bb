import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentUser } from '@/hooks/use-session';

export function UnverifiedEmailRow() {
  const { t } = useTranslation();
  if (!useCurrentUser().has_unverified_email) return null;
  return (
    <RowGroup>
      <ListRow
        icon="mail-unread-outline"
        tone="warning"
        title={t('account.emailVerification.title')}
        subtitle={t('account.emailVerification.prompt')}
        onPress={() => router.push('/verify-email')}
      />
    </RowGroup>
  );
}
