import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, IconAction, type ButtonProps } from '@/components/ui/button';
import { useAction } from '@/components/ui/toast';
import { findProposalChat, openChat } from '@/repositories/chat-repository';

/** `mutate(proposalId)` opens the proposal's thread, which is also its contract's. */
function useOpenChat() {
  return useAction(async (proposalId: string) => {
    const { id } = findProposalChat(proposalId) ?? (await openChat(proposalId));
    router.push({ pathname: '/chats/[id]', params: { id } });
  });
}

type OpenChatProps = { proposalId: string };

export function OpenChatButton({
  proposalId,
  ...buttonProps
}: OpenChatProps & Pick<ButtonProps, 'variant' | 'isCompact' | 'grows'>) {
  const { t } = useTranslation();
  const opening = useOpenChat();
  return (
    <Button
      label={t('chat.open')}
      icon="chatbubble-outline"
      variant="secondary"
      {...buttonProps}
      isLoading={opening.isPending}
      onPress={() => opening.mutate(proposalId)}
    />
  );
}

export function OpenChatAction({ proposalId }: OpenChatProps) {
  const { t } = useTranslation();
  const opening = useOpenChat();
  return (
    <IconAction
      icon="chatbubble-outline"
      label={t('chat.open')}
      isDisabled={opening.isPending}
      onPress={() => opening.mutate(proposalId)}
    />
  );
}
