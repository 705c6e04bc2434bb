import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Chat } from '@/repositories/chat-repository';
import { reloadHistory } from '@/repositories/message-repository';

/** The cache is append-only, so a `revision` (a removed or restored message) refetches it. */
export function useHistoryReload({ id, revision }: Chat): void {
  const { mutate } = useMutation({ mutationFn: reloadHistory, networkMode: 'online' });
  useEffect(() => {
    if (revision > 0) mutate(id);
  }, [id, revision, mutate]);
}
