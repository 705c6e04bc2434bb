import { resolveIncomingLink } from '@/utils/app-links';

// Expo Router calls this for the link that started the app, and for each later one.
export function redirectSystemPath({ path }: { path: string }): string {
  return resolveIncomingLink(path);
}
