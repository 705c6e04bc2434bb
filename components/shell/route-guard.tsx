import { Redirect, usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { hasChosenLocaleStore } from '@/hooks/use-locale';
import { useOptionalUser } from '@/hooks/use-session';
import { useStore } from '@/hooks/use-store';

/** Route names, as files under app/. Every other route needs a session. */
const PUBLIC_ROUTES = new Set([
  '(tabs)',
  '+not-found',
  'index',
  'jobs',
  'jobs/[id]/index',
  'freelancers',
  'freelancers/[id]/index',
  'freelancers/[id]/portfolio/[itemId]',
  'employers/[id]',
  'reviews',
  'welcome',
  'sign-in',
  'register',
  'phone-code',
  'phone-registration',
  'reset-password',
  'legal/[slug]',
  'account',
]);

type RouteGuardProps = { route: { name: string }; children: ReactElement };

/** Passes on the route of the link, if any, that started the app. */
function WelcomeRedirect() {
  const [next] = useState(usePathname());
  return <Redirect href={{ pathname: '/welcome', params: next === '/' ? {} : { next } }} />;
}

function RouteGuard({ route, children }: RouteGuardProps) {
  const user = useOptionalUser();
  const hasChosenLocale = useStore(hasChosenLocaleStore);
  if (!hasChosenLocale && route.name !== 'welcome') return <WelcomeRedirect />;
  if (!user && !PUBLIC_ROUTES.has(route.name)) return <Redirect href="/sign-in" />;
  return children;
}

/** A navigator's `screenLayout`. */
export function renderGuardedRoute({ route, children }: RouteGuardProps): ReactElement {
  return <RouteGuard route={route}>{children}</RouteGuard>;
}
