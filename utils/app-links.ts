import { router, type Href } from 'expo-router';

export function isAppRoute(link: unknown): link is Href {
  return typeof link === 'string' && /^\/(?!\/)/.test(link);
}

/** Opens a route that the server named. Anything else, such as another site, is ignored. */
export function openAppLink(link: unknown): void {
  if (isAppRoute(link)) router.navigate(link);
}

/** Maps a shared link, or the link in an email, to its route. Other links stay as they are. */
export function resolveIncomingLink(link: string): string {
  return link.replace(/^https:\/\/[^/]+\/(?:share|open)\/+/, '/');
}
