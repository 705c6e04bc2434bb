import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import type { SheetControlProps } from '@/components/ui/sheet';
import { showSuccessToast } from '@/components/ui/toast';
import { useDisclosure } from '@/hooks/use-disclosure';
import { blockUser, unblockUser } from '@/repositories/moderation-repository';

export type BlockTarget = { id: string; name: string };

type BlockSheetProps = SheetControlProps & { user: BlockTarget };

export function BlockSheet(props: BlockSheetProps & { hasRunningContract: boolean }) {
  const { user, hasRunningContract, ...sheet } = props;
  const { t } = useTranslation();

  async function confirmBlock() {
    await blockUser(user.id);
    showSuccessToast(t('moderation.block.done'));
  }

  return (
    <ConfirmSheet
      {...sheet}
      title={t('moderation.block.title', { name: user.name })}
      message={t('moderation.block.message')}
      confirmLabel={t('moderation.block.confirm')}
      isDestructive
      onConfirm={confirmBlock}
    >
      <RowGroup>
        <ListRow
          icon="chatbubbles-outline"
          tone="neutral"
          title={t('moderation.block.effects.chat')}
        />
        <ListRow
          icon="briefcase-outline"
          tone="neutral"
          title={t('moderation.block.effects.work')}
        />
        <ListRow
          icon="eye-off-outline"
          tone="neutral"
          title={t('moderation.block.effects.lists')}
        />
      </RowGroup>
      {hasRunningContract && <Notice message={t('moderation.block.runningContract')} />}
    </ConfirmSheet>
  );
}

export function UnblockSheet({ user, ...sheet }: BlockSheetProps) {
  const { t } = useTranslation();

  async function confirmUnblock() {
    await unblockUser(user.id);
    showSuccessToast(t('moderation.unblock.done'));
  }

  return (
    <ConfirmSheet
      {...sheet}
      title={t('moderation.unblock.title', { name: user.name })}
      message={t('moderation.unblock.message')}
      confirmLabel={t('moderation.unblock.action')}
      onConfirm={confirmUnblock}
    />
  );
}

type UnblockButtonProps = Pick<ButtonProps, 'isCompact'> & { user: BlockTarget };

export function UnblockButton({ user, isCompact }: UnblockButtonProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Button
        variant="secondary"
        isCompact={isCompact}
        label={t('moderation.unblock.action')}
        onPress={sheet.open}
      />
      <UnblockSheet user={user} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
