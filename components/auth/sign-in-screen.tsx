import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '@/components/auth/auth-fields';
import { AuthPage, PagePrompt } from '@/components/auth/auth-page';
import { MethodSwitch } from '@/components/auth/method-switch';
import { useAuthExit } from '@/components/auth/use-auth-exit';
import { emailSchema } from '@/components/auth/validation';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { SIZES } from '@/constants/theme';
import { createRequiredRule } from '@/i18n/validation';
import { signInByEmail } from '@/repositories/auth-repository';

const credentialsSchema = emailSchema.shape({ password: createRequiredRule() });

function ForgotPasswordButton() {
  const { t } = useTranslation();
  const { email } = useFormikContext<{ email: string }>().values;
  return (
    <Button
      label={t('auth.signIn.forgotPassword')}
      variant="plain"
      isCompact
      onPress={() => router.push({ pathname: '/reset-password', params: { email } })}
    />
  );
}

function EmailSignInForm() {
  const { t } = useTranslation();
  const { exitAuth } = useAuthExit();
  return (
    <Form
      initialValues={{ email: '', password: '' }}
      validationSchema={credentialsSchema}
      onSubmit={(values) => signInByEmail(values).then(exitAuth)}
    >
      <FormTextField name="email" kind="email" label={t('auth.fields.email')} />
      <CurrentPasswordField />
      <SubmitButton label={t('auth.signIn.submit')} />
      <ForgotPasswordButton />
    </Form>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  return (
    <AuthPage
      illustration={<BrandMark size={SIZES.row} />}
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
    >
      <MethodSwitch emailForm={<EmailSignInForm />} />
      <PagePrompt
        question={t('auth.signIn.noAccount')}
        label={t('auth.signIn.register')}
        onPress={() => router.push('/register')}
      />
    </AuthPage>
  );
}
