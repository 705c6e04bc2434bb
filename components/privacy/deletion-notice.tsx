import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCurrentUser } from '@/hooks/use-session';

export function DeletionNotice() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (!user.deletion_requested_at) return null;

  return (
    <Touchable onPress={() => router.push('/settings/delete-account')}>
      <Notice
        tone="warning"
        icon="hourglass-outline"
        title={t('privacy.deletion.notice.title')}
        message={t('privacy.deletion.notice.body')}
      >
        <Text variant="detail" weight="semibold">
          {t('privacy.deletion.notice.action')}
        </Text>
      </Notice>
    </Touchable>
  );
}
