import { Stack, type Href } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useFileCacheCleanup } from '@/components/files/use-file-cache-cleanup';
import { LaunchServices } from '@/components/shell/launch-services';
import { renderGuardedRoute } from '@/components/shell/route-guard';
import { SessionServices } from '@/components/shell/session-services';
import { RunningTimerBar } from '@/components/timesheets/running-timer-bar';
import { ScreenBannerContext } from '@/components/ui/screen';
import { SheetUnderlay } from '@/components/ui/sheet';
import { FONTS, TYPOGRAPHY } from '@/constants/theme';
import { useOptionalUser } from '@/hooks/use-session';
import { useColors } from '@/hooks/use-theme';

const SCREEN_BANNER = <RunningTimerBar />;

export function RootNavigator({ resumeRoute }: { resumeRoute: Href | null }) {
  const colors = useColors();
  const user = useOptionalUser();
  useFileCacheCleanup();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ScreenBannerContext value={SCREEN_BANNER}>
      <SheetUnderlay>
        <Stack
          screenLayout={renderGuardedRoute}
          screenOptions={{
            title: '',
            headerShadowVisible: false,
            headerTitleAlign: 'center',
            headerBackButtonDisplayMode: 'minimal',
            headerTintColor: colors.primary,
            headerTitleStyle: {
              color: colors.text,
              fontFamily: FONTS.semibold,
              fontSize: TYPOGRAPHY.heading.fontSize,
            },
          }}
        >
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        </Stack>
      </SheetUnderlay>
      <LaunchServices resumeRoute={resumeRoute} />
      {user && <SessionServices key={user.id} />}
    </ScreenBannerContext>
  );
}
