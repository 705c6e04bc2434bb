import { Stack, useLocalSearchParams } from 'expo-router';

import { WelcomeScreen } from '@/components/onboarding/welcome-screen';
import { isAppRoute } from '@/utils/app-links';

export default function WelcomeRoute() {
  const { next } = useLocalSearchParams();
  return (
    <>
      <Stack.Screen options={{ headerShown: false }} />
      <WelcomeScreen linkedRoute={isAppRoute(next) ? next : undefined} />
    </>
  );
}
