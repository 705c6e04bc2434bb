import { reloadAppAsync } from 'expo';
import { I18nManager, View } from 'react-native';

import type { DirectionRootProps, LayoutDirection } from '@/adapters/types';

// The `direction` style mirrors the welcome screen before I18nManager's setting takes effect.
function Root({ direction, children }: DirectionRootProps) {
  return <View style={{ flex: 1, direction }}>{children}</View>;
}

export const layoutDirection: LayoutDirection = {
  Root,
  mirrorsTextAlignment: true,
  needsReload: (direction) => I18nManager.isRTL !== (direction === 'rtl'),
  saveDirection(direction) {
    // forceRTL(false) alone leaves an Arabic phone right to left.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  reloadApp: () => reloadAppAsync('Layout direction changed'),
};
