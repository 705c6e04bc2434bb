import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useState } from 'react';

import { usePushNotifications } from '@/components/notifications/use-push-notifications';
import { useAppMode } from '@/hooks/use-session';

type LaunchServicesProps = { resumeRoute: Href | null };

/**
 * Work that can open a route at launch. It waits until Home has redirected a guest or an agent,
 * because that redirect would replace the route.
 */
export function LaunchServices(props: LaunchServicesProps) {
  const mode = useAppMode();
  const isRedirecting = usePathname() === '/' && (mode === 'guest' || mode === 'agent');
  const [isStarted, setIsStarted] = useState(false);
  if (!isStarted && !isRedirecting) setIsStarted(true);
  return isStarted ? <StartedServices {...props} /> : null;
}

function StartedServices({ resumeRoute }: LaunchServicesProps) {
  usePushNotifications();

  useEffect(() => {
    if (resumeRoute) router.navigate(resumeRoute);
  }, [resumeRoute]);

  return null;
}
