import { Redirect, useLocalSearchParams } from 'expo-router';

import { PhoneRegistrationScreen } from '@/components/auth/phone-registration-screen';

export default function PhoneRegistrationRoute() {
  const { token, country } = useLocalSearchParams<{ token?: string; country?: string }>();
  if (!token || !country) return <Redirect href="/register" />;
  return <PhoneRegistrationScreen token={token} country={country} />;
}
