import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { NewPasswordField } from '@/components/auth/auth-fields';
import { AuthPage } from '@/components/auth/auth-page';
import { CodeField } from '@/components/auth/code-field';
import { ResendButton } from '@/components/auth/resend-button';
import { useAuthExit } from '@/components/auth/use-auth-exit';
import { codeRule, emailSchema, newPasswordRule } from '@/components/auth/validation';
import { Button } from '@/components/ui/button';
import { Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { IconTile } from '@/components/ui/icon';
import { showSuccessToast } from '@/components/ui/toast';
import { requestPasswordReset, resetPassword, type SentCode } from '@/repositories/auth-repository';
import { isolateLeftToRight } from '@/utils/bidi';

const resetSchema = object({ code: codeRule, new_password: newPasswordRule });

function NewPasswordStep({ sentCode, onBack }: { sentCode: SentCode; onBack: () => void }) {
  const { t } = useTranslation();
  const { exitAuth } = useAuthExit();
  const email = sentCode.address;

  async function savePassword(values: { code: string; new_password: string }) {
    await resetPassword({ ...values, email });
    showSuccessToast(t('auth.reset.done'));
    exitAuth();
  }

  return (
    <AuthPage
      illustration={<IconTile name="mail-unread-outline" />}
      title={t('auth.code.title')}
      subtitle={t('auth.reset.sentTo', { address: isolateLeftToRight(email) })}
    >
      <Form
        initialValues={{ code: '', new_password: '' }}
        validationSchema={resetSchema}
        onSubmit={savePassword}
      >
        <CodeField />
        <NewPasswordField />
        <SubmitButton label={t('auth.reset.submit')} />
        <ResendButton sentCode={sentCode} onResend={() => requestPasswordReset(email)} />
      </Form>
      <Button label={t('account.email.useAnother')} variant="plain" isCompact onPress={onBack} />
    </AuthPage>
  );
}

export function ResetPasswordScreen({ initialEmail = '' }: { initialEmail?: string }) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(initialEmail);
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  async function requestCode(values: { email: string }) {
    setEmail(values.email);
    setSentCode(await requestPasswordReset(values.email));
  }

  if (sentCode) return <NewPasswordStep sentCode={sentCode} onBack={() => setSentCode(null)} />;
  return (
    <AuthPage
      illustration={<IconTile name="key-outline" />}
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
    >
      <Form initialValues={{ email }} validationSchema={emailSchema} onSubmit={requestCode}>
        <FormTextField name="email" kind="email" label={t('auth.fields.email')} />
        <SubmitButton label={t('auth.code.send')} />
      </Form>
    </AuthPage>
  );
}
