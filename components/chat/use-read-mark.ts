import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { isSocketReadyStore, sendFrame } from '@/api/socket';
import { useStore } from '@/hooks/use-store';
import type { Chat } from '@/repositories/chat-repository';

/** Marks messages up to `shownSeq` as read, only while the user can see the thread. */
export function useReadMark({ id, read_seq: readSeq }: Chat, shownSeq: number): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isSocketReady = useStore(isSocketReadyStore);
  const shouldSend = isScreenFocused && isAppActive && isSocketReady && shownSeq > readSeq;

  useEffect(() => {
    if (shouldSend) sendFrame('message.read', { chat_id: id, seq: shownSeq });
  }, [shouldSend, id, shownSeq]);
}
