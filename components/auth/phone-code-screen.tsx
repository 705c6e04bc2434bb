import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AuthPage } from '@/components/auth/auth-page';
import { CodeForm } from '@/components/auth/code-form';
import { useAuthExit } from '@/components/auth/use-auth-exit';
import { IconTile } from '@/components/ui/icon';
import { requestSignInCode, signInByPhone, type PhoneNumber } from '@/repositories/auth-repository';

type PhoneCodeScreenProps = PhoneNumber & { resendAfterSeconds: number };

export function PhoneCodeScreen({ phone, country, resendAfterSeconds }: PhoneCodeScreenProps) {
  const { t } = useTranslation();
  const { exitAuth } = useAuthExit();

  async function verifyCode(code: string) {
    const token = await signInByPhone({ phone, country, code });
    if (token === null) exitAuth();
    else router.replace({ pathname: '/phone-registration', params: { token, country } });
  }

  return (
    <AuthPage
      illustration={<IconTile name="chatbubble-ellipses-outline" />}
      title={t('auth.code.title')}
    >
      <CodeForm
        sentCode={{ address: phone, resend_after_seconds: resendAfterSeconds }}
        onResend={() => requestSignInCode({ phone, country })}
        onSubmit={verifyCode}
      />
    </AuthPage>
  );
}
