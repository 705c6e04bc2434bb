import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  LocaleDirContext,
  ThemeProvider,
  type Theme,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { getAdapters } from '@/adapters/registry';
import { queryClient } from '@/api/query-client';
import { ToastHost } from '@/components/ui/toast';
import { COLOR_SCHEMES, type Colors } from '@/constants/theme';
import { useDirection } from '@/hooks/use-locale';
import { useSchemeName } from '@/hooks/use-theme';

function createNavigationTheme(baseTheme: Theme, colors: Colors): Theme {
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.divider,
      notification: colors.dangerFill,
    },
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, COLOR_SCHEMES.light),
  dark: createNavigationTheme(DarkTheme, COLOR_SCHEMES.dark),
};

export function AppProviders({ children }: PropsWithChildren) {
  const direction = useDirection();
  const navigationTheme = NAVIGATION_THEMES[useSchemeName()];
  const DirectionRoot = getAdapters().layoutDirection.Root;

  return (
    <DirectionRoot direction={direction}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider value={navigationTheme}>
              <LocaleDirContext value={direction}>
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                <ToastHost />
                <StatusBar style="auto" />
              </LocaleDirContext>
            </ThemeProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </DirectionRoot>
  );
}
