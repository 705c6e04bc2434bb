import { Stack } from 'expo-router';

import { WelcomeScreen } from '@/components/onboarding/welcome-screen';

export default function WelcomeRoute() {
  return (
    <>
      <Stack.Screen options={{ headerShown: false }} />
      <WelcomeScreen />
    </>
  );
}
