import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { UnblockButton, type BlockTarget } from '@/components/moderation/block-sheets';
import { Notice } from '@/components/ui/notice';
import { useCurrentUser } from '@/hooks/use-session';
import { getBlockStateQuery } from '@/repositories/moderation-repository';

/** Names the cause only when it lies with the reader: the peer's block or suspension is private. */
export function ClosedChatNotice({ peer }: { peer: BlockTarget }) {
  const { t } = useTranslation();
  const { suspension } = useCurrentUser();
  const isBlocked = useQuery(getBlockStateQuery(peer.id)).data?.is_blocked;

  function getMessage(): string {
    if (suspension) return t('moderation.closedChat.suspended');
    return t(isBlocked ? 'moderation.closedChat.blocked' : 'chat.thread.closed');
  }

  return (
    <>
      <Notice tone="neutral" icon="lock-closed-outline" message={getMessage()} />
      {isBlocked && <UnblockButton user={peer} />}
    </>
  );
}
