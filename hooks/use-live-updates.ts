import { useEffect } from 'react';

import { useCurrentUser } from '@/hooks/use-session';
import { startLiveUpdates } from '@/repositories/live-updates';

export function useLiveUpdates(): void {
  const userId = useCurrentUser().id;
  useEffect(() => startLiveUpdates(userId), [userId]);
}
