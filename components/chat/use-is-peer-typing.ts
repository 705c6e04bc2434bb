import { useSyncExternalStore } from 'react';

import { typingChatIdsStore } from '@/repositories/typing-repository';

export function useIsPeerTyping(chatId: string): boolean {
  return useSyncExternalStore(typingChatIdsStore.subscribe, () =>
    typingChatIdsStore.getState().has(chatId),
  );
}
