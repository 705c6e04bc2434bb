import { useLayoutEffect } from 'react';
import { View } from 'react-native';

import type { DirectionRootProps, LayoutDirection } from '@/adapters/types';
import { getLocale } from '@/i18n';

function Root({ direction, children }: DirectionRootProps) {
  useLayoutEffect(() => {
    document.documentElement.dir = direction;
    document.documentElement.lang = getLocale();
  }, [direction]);

  // react-native-web resolves start and end styles from the nearest `dir` prop.
  const webProps = { dir: direction };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export const layoutDirection: LayoutDirection = {
  Root,
  mirrorsTextAlignment: false,
  needsReload: () => false,
  saveDirection: () => undefined,
  reloadApp: async () => location.reload(),
};
