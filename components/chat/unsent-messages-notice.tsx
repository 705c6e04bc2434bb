import { useTranslation } from 'react-i18next';

import { outboxStore } from '@/api/outbox';
import { Notice } from '@/components/ui/notice';
import { useStore } from '@/hooks/use-store';

/** For a sign-out confirmation. It renders nothing when every message has been sent. */
export function UnsentMessagesNotice() {
  const { t } = useTranslation();
  const count = useStore(outboxStore).length;
  if (count === 0) return null;
  return <Notice tone="warning" message={t('chat.unsentWarning', { count })} />;
}
