import { Stack } from 'expo-router';

import { RoleScreen } from '@/components/onboarding/role-screen';

export default function RoleRoute() {
  return (
    <>
      <Stack.Screen
        options={{ headerBackVisible: false, headerLeft: () => null, gestureEnabled: false }}
      />
      <RoleScreen />
    </>
  );
}
