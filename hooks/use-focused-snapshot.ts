import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

type Subscribe = (onChange: () => void) => () => void;

function skipSubscription(): () => void {
  return () => undefined;
}

/** `useSyncExternalStore` that unsubscribes while the screen is unfocused or `subscribe` is null. */
export function useFocusedSnapshot<Snapshot>(
  subscribe: Subscribe | null,
  getSnapshot: () => Snapshot,
): Snapshot {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused && subscribe ? subscribe : skipSubscription, getSnapshot);
}
