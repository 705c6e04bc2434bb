import { getAdapters } from '@/adapters/registry';
import { showErrorToast } from '@/components/ui/toast';

/** Opens the system share sheet with the https link to `route`. */
export function shareItem(title: string, route: `/${string}`): void {
  const { apiUrl, shareLink } = getAdapters();
  shareLink({ title, url: `${apiUrl}/share${route}` }).catch(showErrorToast);
}
