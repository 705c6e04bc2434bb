import { useTranslation } from 'react-i18next';

import { CountryField, NameField, TermsField } from '@/components/auth/auth-fields';
import { AuthPage } from '@/components/auth/auth-page';
import { useAuthExit } from '@/components/auth/use-auth-exit';
import { personalDetailsSchema } from '@/components/auth/validation';
import { DiscardGuard, Form, SubmitButton } from '@/components/ui/form';
import { IconTile } from '@/components/ui/icon';
import { registerByPhone } from '@/repositories/auth-repository';

export function PhoneRegistrationScreen({ token, country }: { token: string; country: string }) {
  const { t } = useTranslation();
  const { openRoleChoice } = useAuthExit();
  return (
    <AuthPage
      illustration={<IconTile name="checkmark-circle-outline" tone="success" />}
      title={t('auth.register.detailsTitle')}
      subtitle={t('auth.register.detailsSubtitle')}
    >
      <Form
        initialValues={{ name: '', country, accepts_terms: false }}
        validationSchema={personalDetailsSchema}
        onSubmit={(values) =>
          registerByPhone({ ...values, registration_token: token }).then(openRoleChoice)
        }
      >
        <NameField />
        <CountryField />
        <TermsField />
        <SubmitButton label={t('auth.register.submit')} />
        <DiscardGuard />
      </Form>
    </AuthPage>
  );
}
