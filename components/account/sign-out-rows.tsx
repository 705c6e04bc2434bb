import { useTranslation } from 'react-i18next';

import { UnsentMessagesNotice } from '@/components/chat/unsent-messages-notice';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { signOut, signOutEverywhere } from '@/repositories/auth-repository';

type SignOutActionProps = {
  title: string;
  message: string;
  icon: IconName;
  tone?: Tone;
  requiresNetwork: boolean;
  onConfirm: () => Promise<void>;
};

function SignOutAction({ title, icon, tone, ...confirmation }: SignOutActionProps) {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow title={title} icon={icon} tone={tone} trailing={null} onPress={sheet.open} />
      <ConfirmSheet
        {...confirmation}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        confirmLabel={title}
        isDestructive
      >
        <UnsentMessagesNotice />
      </ConfirmSheet>
    </>
  );
}

export function SignOutRow() {
  const { t } = useTranslation();
  return (
    <SignOutAction
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      icon="log-out-outline"
      tone="danger"
      requiresNetwork={false}
      onConfirm={signOut}
    />
  );
}

export function SignOutEverywhereRow() {
  const { t } = useTranslation();
  return (
    <SignOutAction
      title={t('account.signOut.everywhereTitle')}
      message={t('account.signOut.everywhereMessage')}
      icon="phone-portrait-outline"
      requiresNetwork
      onConfirm={signOutEverywhere}
    />
  );
}
