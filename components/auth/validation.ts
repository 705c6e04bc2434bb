import { boolean, object, string } from 'yup';

import { i18n } from '@/i18n';
import { createRequiredRule, createTextRule } from '@/i18n/validation';
import { normalizeTypedText } from '@/utils/typed-input';

export const CODE_LENGTH = 6;

const MAX_NAME_LENGTH = 80;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const nameRule = createTextRule({ min: 2, max: MAX_NAME_LENGTH });

export const emailRule = createRequiredRule().test({
  message: () => i18n.t('auth.errors.invalid_email'),
  test: (text) => !text || /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(normalizeTypedText(text)),
});

export const newPasswordRule = createTextRule({
  min: MIN_PASSWORD_LENGTH,
  max: MAX_PASSWORD_LENGTH,
});

export const codeRule = string().test({
  message: () => i18n.t('auth.errors.malformed_code'),
  test: (code) => code?.length === CODE_LENGTH,
});

export const emailSchema = object({ email: emailRule });

export const phoneSchema = object({ phone: createRequiredRule() });

export const personalDetailsSchema = object({
  name: nameRule,
  accepts_terms: boolean().isTrue(() => i18n.t('auth.errors.terms_not_accepted')),
});
