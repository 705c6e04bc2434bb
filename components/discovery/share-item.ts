import { getAdapters } from '@/adapters/registry';
import type { MenuItem } from '@/components/ui/overflow-menu';
import { showErrorToast } from '@/components/ui/toast';
import { i18n } from '@/i18n';

/** The menu item that opens the system share sheet with the https link to `route`. */
export function createShareItem(title: string, route: `/${string}`): MenuItem {
  const { apiUrl, shareLink } = getAdapters();
  return {
    title: i18n.t('discovery.share'),
    icon: 'share-social-outline',
    onPress: () => shareLink({ title, url: `${apiUrl}/share${route}` }).catch(showErrorToast),
  };
}
