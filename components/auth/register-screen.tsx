import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  CountryField,
  NameField,
  NewPasswordField,
  TermsField,
} from '@/components/auth/auth-fields';
import { AuthPage, PagePrompt } from '@/components/auth/auth-page';
import { getDefaultCountry } from '@/components/auth/countries';
import { MethodSwitch } from '@/components/auth/method-switch';
import { useAuthExit } from '@/components/auth/use-auth-exit';
import { emailRule, newPasswordRule, personalDetailsSchema } from '@/components/auth/validation';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { useOptionalUser } from '@/hooks/use-session';
import { registerByEmail } from '@/repositories/auth-repository';

const registrationSchema = personalDetailsSchema.shape({
  email: emailRule,
  password: newPasswordRule,
});

function EmailRegistrationForm() {
  const { t } = useTranslation();
  const { openRoleChoice } = useAuthExit();
  const country = getDefaultCountry();
  // After a registration by phone, this form must not block the navigation.
  const isGuest = useOptionalUser() === null;
  return (
    <Form
      initialValues={{ name: '', email: '', password: '', country, accepts_terms: false }}
      validationSchema={registrationSchema}
      onSubmit={(values) => registerByEmail(values).then(openRoleChoice)}
    >
      <NameField />
      <FormTextField name="email" kind="email" label={t('auth.fields.email')} />
      <NewPasswordField name="password" label={t('auth.fields.password')} />
      <CountryField />
      <TermsField />
      <SubmitButton label={t('auth.register.submit')} />
      {isGuest && <DiscardGuard />}
    </Form>
  );
}

export function RegisterScreen() {
  const { t } = useTranslation();
  return (
    <AuthPage title={t('auth.register.title')} subtitle={t('auth.register.subtitle')}>
      <MethodSwitch emailForm={<EmailRegistrationForm />} />
      <PagePrompt
        question={t('auth.register.hasAccount')}
        label={t('auth.register.signIn')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </AuthPage>
  );
}
