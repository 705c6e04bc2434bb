import { useTranslation } from 'react-i18next';

import { AddressForm } from '@/components/account/address-form';
import { PhoneFields } from '@/components/auth/auth-fields';
import { emailSchema, phoneSchema } from '@/components/auth/validation';
import { FormTextField } from '@/components/ui/form-fields';
import { useCurrentUser } from '@/hooks/use-session';
import {
  changeEmail,
  changePhone,
  requestEmailChange,
  requestPhoneChange,
} from '@/repositories/account-repository';

export function EmailScreen() {
  const { t } = useTranslation();
  return (
    <AddressForm
      kind="email"
      initialValues={{ email: '' }}
      validationSchema={emailSchema}
      onRequestCode={requestEmailChange}
      onSubmitCode={changeEmail}
    >
      <FormTextField
        name="email"
        kind="email"
        label={t('account.email.label')}
        hint={t('account.email.hint')}
      />
    </AddressForm>
  );
}

export function PhoneScreen() {
  const { country } = useCurrentUser();
  return (
    <AddressForm
      kind="phone"
      initialValues={{ phone: '', country }}
      validationSchema={phoneSchema}
      onRequestCode={requestPhoneChange}
      onSubmitCode={changePhone}
    >
      <PhoneFields />
    </AddressForm>
  );
}
