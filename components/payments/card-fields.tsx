import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { Schemas } from '@/api/types';
import { FieldRow } from '@/components/ui/field-frame';
import { useFormField } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { createRequiredRule } from '@/i18n/validation';
import { extractDigits, formatCardExpiry, formatCardNumber } from '@/utils/card-format';

export const EMPTY_CARD: Schemas['CardRequest'] = {
  number: '',
  expiry: '',
  security_code: '',
  holder_name: '',
};

// The server checks the checksum, brand and expiry, and its errors show under these fields.
export const CARD_SCHEMA = object({
  number: createRequiredRule(),
  expiry: createRequiredRule(),
  security_code: createRequiredRule(),
  holder_name: createRequiredRule(),
});

type DigitsFieldProps = TextFieldProps & { name: string; formatText: (text: string) => string };

function DigitsField({ name, formatText, ...props }: DigitsFieldProps) {
  const { onChange, ...field } = useFormField<string>(name);
  return (
    <TextField
      {...props}
      {...field}
      kind="integer"
      onChangeText={(text) => onChange(formatText(text))}
    />
  );
}

export function CardFields({ showsPrivacyHint }: { showsPrivacyHint: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <DigitsField
        name="card.number"
        label={t('payments.card.number')}
        hint={showsPrivacyHint ? t('payments.card.privacy') : undefined}
        autoComplete="cc-number"
        formatText={formatCardNumber}
      />
      <FieldRow>
        <DigitsField
          name="card.expiry"
          label={t('payments.card.expiry')}
          placeholder="MM/YY"
          autoComplete="cc-exp"
          formatText={formatCardExpiry}
        />
        <DigitsField
          name="card.security_code"
          label={t('payments.card.securityCode')}
          placeholder="CVV"
          autoComplete="cc-csc"
          secureTextEntry
          formatText={extractDigits}
        />
      </FieldRow>
      <FormTextField
        name="card.holder_name"
        label={t('payments.card.holderName')}
        autoComplete="cc-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
    </>
  );
}
