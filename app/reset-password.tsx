import { useLocalSearchParams } from 'expo-router';

import { ResetPasswordScreen } from '@/components/auth/reset-password-screen';

export default function ResetPasswordRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return <ResetPasswordScreen initialEmail={email} />;
}
