import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import type { Href } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { startQueryPersistence } from '@/api/query-persistence';
import { restoreSession } from '@/api/session';
import { startRevocationRetries } from '@/api/session-revocation';
import { FONTS } from '@/constants/theme';
import { consumeResumeRoute, restoreLocale } from '@/hooks/use-locale';

type Startup = { resumeRoute: Href | null };

function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [FONTS.regular]: require('../assets/fonts/IBMPlexSansArabic-Regular.ttf'),
    [FONTS.medium]: require('../assets/fonts/IBMPlexSansArabic-Medium.ttf'),
    [FONTS.semibold]: require('../assets/fonts/IBMPlexSansArabic-SemiBold.ttf'),
  });
}

async function startApp(): Promise<Startup> {
  const { crashReporter, network } = getAdapters();
  crashReporter.start();
  onlineManager.setEventListener(network.subscribe);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  startRevocationRetries();

  // The app still opens when a step fails: as a guest, without a cache or in the system font.
  await Promise.all(
    [loadFonts(), restoreLocale(), restoreSession().finally(startQueryPersistence)].map((step) =>
      step.catch(crashReporter.reportError),
    ),
  );
  return { resumeRoute: await consumeResumeRoute() };
}

let pendingStartup: Promise<Startup> | null = null;

/** Returns null until everything that the first screen needs is restored from the phone. */
export function useStartup(): Startup | null {
  const [startup, setStartup] = useState<Startup | null>(null);

  useEffect(() => {
    pendingStartup ??= startApp();
    void pendingStartup.then(setStartup);
  }, []);

  return startup;
}
