import { useState } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';

/** Shows the spinner only for the user's own pull, and not for a background refetch. */
export function usePullToRefresh(refetch?: () => Promise<unknown>) {
  const isOnline = useIsOnline();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refetch?.();
    setRefreshing(false);
  }

  return { refreshing: refreshing && isOnline, onRefresh };
}
