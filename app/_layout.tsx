import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/components/shell/app-providers';
import { RootNavigator } from '@/components/shell/root-navigator';
import { useStartup } from '@/hooks/use-startup';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

// A screen opened from a link has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

void preventAutoHideAsync();

export default function RootLayout() {
  const startup = useStartup();
  if (!startup) return null;
  return (
    <AppProviders>
      <RootNavigator resumeRoute={startup.resumeRoute} />
    </AppProviders>
  );
}
