import { useLayoutEffect, useRef, type ComponentProps } from 'react';
import { View } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. A layout event can arrive after its item has left the list,
 * and FlashList then throws on the stale index (Shopify/flash-list#2291), so this drops the event.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
