import { Redirect } from 'expo-router';

import { HomeScreen } from '@/components/home/home-screen';
import { useAppMode } from '@/hooks/use-session';

export default function HomeRoute() {
  const mode = useAppMode();
  if (mode === 'guest') return <Redirect href="/jobs" />;
  if (mode === 'agent') return <Redirect href="/queues" />;
  return <HomeScreen />;
}
