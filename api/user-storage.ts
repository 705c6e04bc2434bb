import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAdapters } from '@/adapters/registry';
import type { Store } from '@/utils/store';

type PersistenceOptions = { key: string; userId: string; onRestore?: () => void };

/**
 * Adds the entries that `userId` stored under `key` to `store`, discarding another user's, and
 * stores each later change. Returns the function that stops it, which keeps the stored entries.
 */
export function persistUserEntries<Entry>(
  store: Store<Entry[]>,
  { key, userId, onRestore }: PersistenceOptions,
): () => void {
  type StoredEntries = { userId: string; entries: Entry[] };

  const { reportError } = getAdapters().crashReporter;
  let isStopped = false;
  let unsubscribe: (() => void) | undefined;

  async function readEntries(): Promise<Entry[]> {
    const stored: StoredEntries | null = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
    return stored?.userId === userId ? stored.entries : [];
  }

  function saveEntries() {
    const stored: StoredEntries = { userId, entries: store.getState() };
    AsyncStorage.setItem(key, JSON.stringify(stored)).catch(reportError);
  }

  function restoreEntries(storedEntries: Entry[] | void) {
    if (isStopped) return;
    unsubscribe = store.subscribe(saveEntries);
    store.setState([...(storedEntries ?? []), ...store.getState()]);
    onRestore?.();
  }

  void readEntries().catch(reportError).then(restoreEntries);
  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}
