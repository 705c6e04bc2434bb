import { router, type Href } from 'expo-router';

function isAppRoute(link: unknown): link is Href {
  return typeof link === 'string' && /^\/(?!\/)/.test(link);
}

/** Opens a route that the server named. Anything else, such as another site, is ignored. */
export function openAppLink(link: unknown): void {
  if (isAppRoute(link)) router.navigate(link);
}
