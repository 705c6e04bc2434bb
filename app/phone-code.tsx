import { Redirect, useLocalSearchParams } from 'expo-router';

import { PhoneCodeScreen } from '@/components/auth/phone-code-screen';

type RouteParameters = { phone?: string; country?: string; resendAfter?: string };

export default function PhoneCodeRoute() {
  const { phone, country, resendAfter = '0' } = useLocalSearchParams<RouteParameters>();
  if (!phone || !country) return <Redirect href="/sign-in" />;
  return (
    <PhoneCodeScreen phone={phone} country={country} resendAfterSeconds={Number(resendAfter)} />
  );
}
