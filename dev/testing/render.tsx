import { render } from '@testing-library/react-native';
import { ExpoRoot, Stack, useUnstableGlobalHref } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import type { ReactElement } from 'react';

import { sessionStore, type User } from '@/api/session';
import { AppProviders } from '@/components/shell/app-providers';
import { toastStore } from '@/components/ui/toast';
import { createUser } from '@/dev/testing/users';

let currentHref = '';

/** The route that the screen under test navigated to. It starts at "/". */
export function getCurrentHref(): string {
  return currentHref;
}

export function signInUser(user: User = createUser()): User {
  sessionStore.setState({ access: 'access-token', refresh: 'refresh-token', user });
  return user;
}

function TestLayout() {
  currentHref = useUnstableGlobalHref();
  return (
    <AppProviders>
      <Stack />
    </AppProviders>
  );
}

type RenderOptions = {
  user?: User | null;
  /** Further screens, by their file names under app/. */
  routes?: Record<string, () => ReactElement | null>;
};

/** Renders `screen` in the real providers and router. Pass `user: null` for a guest. */
export function renderScreen(screen: ReactElement, options: RenderOptions = {}) {
  if (options.user !== null) signInUser(options.user);
  toastStore.setState(null);
  const routes = {
    _layout: TestLayout,
    index: () => screen,
    '[...path]': () => null,
    ...options.routes,
  };
  return render(<ExpoRoot context={getMockContext(routes)} location="/" />);
}
