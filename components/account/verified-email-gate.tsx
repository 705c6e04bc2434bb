import { router } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage, PagePrompt } from '@/components/auth/auth-page';
import { CodeForm } from '@/components/auth/code-form';
import { RowGroup } from '@/components/ui/card';
import { Form, SubmitButton } from '@/components/ui/form';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { showSuccessToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/use-session';
import { requestEmailVerification, verifyEmail } from '@/repositories/account-repository';
import type { SentCode } from '@/repositories/auth-repository';
import { isolateLeftToRight } from '@/utils/bidi';

// The server sends one code a minute, and registration has just sent one.
const RESEND_INTERVAL_SECONDS = 60;

type EmailVerificationProps = {
  reason: 'account' | 'phone' | 'identity' | 'payoutMethod';
  /** True directly after the registration, which sends the first code. */
  isCodeSent?: boolean;
  onVerified?: () => void;
};

function EmailVerificationPage({
  email,
  reason,
  isCodeSent,
  onVerified,
}: EmailVerificationProps & { email: string }) {
  const { t } = useTranslation();
  const [sentCode, setSentCode] = useState<SentCode | null>(
    isCodeSent ? { address: email, resend_after_seconds: RESEND_INTERVAL_SECONDS } : null,
  );

  async function submitCode(code: string) {
    await verifyEmail(code);
    showSuccessToast(t('account.emailVerification.done'));
    onVerified?.();
  }

  return (
    <AuthPage
      illustration={<IconTile name="mail-unread-outline" />}
      title={t('account.emailVerification.title')}
      subtitle={t(`account.emailVerification.reasons.${reason}`)}
    >
      {sentCode ? (
        <CodeForm sentCode={sentCode} onResend={requestEmailVerification} onSubmit={submitCode} />
      ) : (
        <Form initialValues={{}} onSubmit={() => requestEmailVerification().then(setSentCode)}>
          <RowGroup>
            <ListRow title={isolateLeftToRight(email)} subtitle={t('account.email.hint')} />
          </RowGroup>
          <SubmitButton label={t('auth.code.send')} />
        </Form>
      )}
      <PagePrompt
        question={t('account.emailVerification.wrongAddress')}
        label={t('account.email.useAnother')}
        onPress={() => router.push('/settings/email')}
      />
    </AuthPage>
  );
}

/** Wraps a screen that adds data which a password reset removes while the email is unverified. */
export function VerifiedEmailGate({
  children,
  ...pageProps
}: PropsWithChildren<EmailVerificationProps>) {
  const { email, has_unverified_email } = useCurrentUser();
  if (!email || !has_unverified_email) return children;
  return <EmailVerificationPage email={email} {...pageProps} />;
}
