import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { CALLING_CODES } from '@/components/auth/countries';
import { ConsentLinks } from '@/components/legal/legal-links';
import { Checkbox } from '@/components/ui/choices';
import { useFormField } from '@/components/ui/form';
import { FormSelectField, FormTextField } from '@/components/ui/form-fields';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { COUNTRIES, getCountryName } from '@/i18n/countries';
import { isolateLeftToRight } from '@/utils/bidi';

export function NameField() {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="name"
      label={t('auth.fields.name')}
      hint={t('auth.fields.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}

export function CountryField({ hint }: { hint?: string }) {
  const { t } = useTranslation();
  const options = COUNTRIES.map((value) => ({ value, label: getCountryName(value) }));
  return (
    <FormSelectField
      name="country"
      label={t('auth.fields.country')}
      hint={hint}
      options={options}
    />
  );
}

export function PhoneFields() {
  const { t } = useTranslation();
  const options = COUNTRIES.map((value) => ({
    value,
    label: `${getCountryName(value)} ${isolateLeftToRight(`(${CALLING_CODES[value]})`)}`,
  }));
  return (
    <>
      <FormSelectField name="country" label={t('auth.fields.country')} options={options} />
      <FormTextField
        name="phone"
        kind="phone"
        label={t('auth.fields.phone')}
        hint={t('auth.fields.phoneHint')}
      />
    </>
  );
}

/** The last field of its form: the keyboard's action key submits. */
export function CurrentPasswordField() {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();
  return (
    <FormTextField
      name="password"
      kind="password"
      label={t('auth.fields.password')}
      returnKeyType="go"
      onSubmitEditing={submitForm}
    />
  );
}

export function NewPasswordField({
  name = 'new_password',
  label,
}: {
  name?: string;
  label?: string;
}) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={name}
      kind="password"
      autoComplete="new-password"
      label={label ?? t('auth.fields.newPassword')}
      hint={t('auth.fields.passwordHint')}
    />
  );
}

export function TermsField() {
  const { t } = useTranslation();
  const { value, error, onChange } = useFormField<boolean>('accepts_terms');
  return (
    <Column>
      <Checkbox label={t('auth.fields.acceptTerms')} value={value} onChange={onChange} />
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      <ConsentLinks />
    </Column>
  );
}
