import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeError } from '@/api/errors';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import { createStylesHook } from '@/hooks/use-theme';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';
import { createStore } from '@/utils/store';

const TOAST_DURATION_MS = 3500;

type Toast = { message: string; isError: boolean };

export const toastStore = createStore<Toast | null>(null);

function showToast(toast: Toast): void {
  toastStore.setState(toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showSuccessToast(message: string): void {
  showToast({ message, isError: false });
  playSuccessHaptic();
}

export function showErrorToast(error: unknown): void {
  showToast({ message: describeError(error), isError: true });
  playErrorHaptic();
}

/** A one-tap write outside a form: `mutate` runs it, and a failure shows as a toast. */
export function useAction<Data, Input = void>(perform: (input: Input) => Promise<Data>) {
  return useMutation({ mutationFn: (input: Input) => perform(input), onError: showErrorToast });
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => toastStore.setState(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <View style={[styles.host, { top: insets.top + SIZES.header + SPACING.sm }]}>
      {toast && (
        <Animated.View entering={FadeInUp} exiting={FadeOutUp} role="status" style={styles.toast}>
          <Icon
            name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
            color="onInverseSurface"
          />
          <Text variant="detail" weight="medium" color="onInverseSurface">
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    host: { position: 'absolute', start: SPACING.lg, end: SPACING.lg, pointerEvents: 'none' },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      padding: SPACING.md,
      borderRadius: RADIUS.button,
      backgroundColor: colors.inverseSurface,
    },
  }),
);
