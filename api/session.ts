import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAdapters } from '@/adapters/registry';
import type { Schemas } from '@/api/types';
import { createStore } from '@/utils/store';

export type User = Schemas['User'];
type Tokens = { access: string; refresh: string };
type Session = Tokens & { user: User };

const TOKENS_KEY = 'session.tokens';
const USER_KEY = 'session.user';

export const sessionStore = createStore<Session | null>(null);

export function getSessionUser(): User | null {
  return sessionStore.getState()?.user ?? null;
}

/** The iOS keychain outlives an uninstall, so tokens count only beside the stored user. */
export async function restoreSession(): Promise<void> {
  const [tokens, user] = await Promise.all([
    getAdapters().secretStorage.getItem(TOKENS_KEY),
    AsyncStorage.getItem(USER_KEY),
  ]);
  if (tokens && user) sessionStore.setState({ ...JSON.parse(tokens), user: JSON.parse(user) });
}

export async function saveSession({ access, refresh, user }: Session): Promise<void> {
  sessionStore.setState({ access, refresh, user });
  await Promise.all([
    getAdapters().secretStorage.setItem(TOKENS_KEY, JSON.stringify({ access, refresh })),
    AsyncStorage.setItem(USER_KEY, JSON.stringify(user)),
  ]);
}

export async function updateSessionUser(user: User): Promise<void> {
  const session = sessionStore.getState();
  if (session?.user.id === user.id) await saveSession({ ...session, user });
}

export async function clearSession(): Promise<void> {
  sessionStore.setState(null);
  await Promise.all([
    getAdapters().secretStorage.removeItem(TOKENS_KEY),
    AsyncStorage.removeItem(USER_KEY),
  ]);
}

/** Calls `listener` when someone signs in or out, and not when tokens or details change. */
export function subscribeToUserChange(listener: () => void): () => void {
  let userId = getSessionUser()?.id;
  return sessionStore.subscribe(() => {
    if (getSessionUser()?.id === userId) return;
    userId = getSessionUser()?.id;
    listener();
  });
}
