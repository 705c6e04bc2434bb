import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAppMode } from '@/hooks/use-session';

/** Opens `route` once. Home redirects guests and agents, which would replace an earlier attempt. */
export function RouteResumption({ route }: { route: Href }) {
  const mode = useAppMode();
  const isRedirecting = usePathname() === '/' && (mode === 'guest' || mode === 'agent');
  const hasResumed = useRef(false);

  useEffect(() => {
    if (isRedirecting || hasResumed.current) return;
    hasResumed.current = true;
    router.navigate(route);
  }, [isRedirecting, route]);

  return null;
}
