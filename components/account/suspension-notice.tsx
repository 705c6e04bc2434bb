import { useTranslation } from 'react-i18next';

import { SanctionsButton } from '@/components/moderation/sanction-notices';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-session';

export function SuspensionNotice() {
  const { t } = useTranslation();
  const { suspension } = useCurrentUser();
  if (!suspension) return null;
  return (
    <Notice
      tone="danger"
      title={t('account.suspension.title')}
      message={t('account.suspension.reason', { reason: suspension.reason })}
    >
      <Text variant="detail">{t('account.suspension.consequence')}</Text>
      <SanctionsButton />
    </Notice>
  );
}
