import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui/badges';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentUser } from '@/hooks/use-session';
import { isolateLeftToRight } from '@/utils/bidi';

export function EmailRow() {
  const { t } = useTranslation();
  const { email, has_unverified_email } = useCurrentUser();
  const mark = <StatusPill label={t('account.emailVerification.unverified')} tone="warning" />;
  return (
    <ListRow
      icon="mail-outline"
      title={t('account.email.title')}
      subtitle={email ? isolateLeftToRight(email) : t('account.notSet')}
      trailing={has_unverified_email ? mark : undefined}
      onPress={() => router.push(has_unverified_email ? '/verify-email' : '/settings/email')}
    />
  );
}
