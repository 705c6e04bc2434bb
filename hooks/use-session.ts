import { useState, useSyncExternalStore } from 'react';

import { getSessionUser, sessionStore, type User } from '@/api/session';

export type AppMode = 'guest' | 'freelancer' | 'employer' | 'agent';

export function useOptionalUser(): User | null {
  return useSyncExternalStore(sessionStore.subscribe, getSessionUser);
}

/** For private screens. A closing sheet keeps its last user for the frames after sign-out. */
export function useCurrentUser(): User {
  const user = useOptionalUser();
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) setLastUser(user);

  const currentUser = user ?? lastUser;
  if (!currentUser) throw new Error('useCurrentUser was called without a session.');
  return currentUser;
}

export function useAppMode(): AppMode {
  const user = useOptionalUser();
  if (!user) return 'guest';
  return user.is_agent ? 'agent' : user.active_role;
}
