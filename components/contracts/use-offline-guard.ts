import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/ui/overflow-menu';
import { useIsOnline } from '@/hooks/use-is-online';

/** Returns a function that disables a menu item offline, with the reason as its subtitle. */
export function useOfflineGuard(): (item: MenuItem) => MenuItem {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (item) =>
    isOnline ? item : { ...item, isDisabled: true, subtitle: t('common.states.offlineAction') };
}
