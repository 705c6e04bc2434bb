// Messages are functions, so that they follow the language at the time of validation.
import { array, string, type StringSchema } from 'yup';

import { MAX_AMOUNT, MAX_SKILL_LENGTH } from '@/constants/limits';
import { i18n } from '@/i18n';
import { isAmbiguousAmount, parseAmount, parseInteger } from '@/utils/typed-input';

type TextRule = StringSchema<string | undefined>;
type RuleOptions = { isOptional?: boolean };

export function createRequiredRule({ isOptional }: RuleOptions = {}): TextRule {
  const rule = string().trim();
  return isOptional ? rule : rule.required(() => i18n.t('common.validation.required'));
}

export function createTextRule(options: RuleOptions & { min?: number; max: number }): TextRule {
  const { min = 0, max } = options;
  return createRequiredRule(options)
    .test({
      message: () => i18n.t('common.validation.minLength', { count: min }),
      test: (text) => !text || text.length >= min,
    })
    .max(max, () => i18n.t('common.validation.maxLength', { limit: max }));
}

export function createSkillsRule(maxCount: number) {
  return array(string().defined())
    .max(maxCount, () => i18n.t('common.validation.tooManySkills', { limit: maxCount }))
    .test({
      message: () => i18n.t('common.validation.skillTooLong', { limit: MAX_SKILL_LENGTH }),
      test: (skills = []) => skills.every((skill) => skill.length <= MAX_SKILL_LENGTH),
    });
}

function getAmountError(text: string): string | null {
  if (isAmbiguousAmount(text)) return i18n.t('common.errors.ambiguous_amount');
  const amount = parseAmount(text);
  if (amount === null) return i18n.t('common.errors.invalid_amount');
  return Number(amount) > MAX_AMOUNT ? i18n.t('common.errors.amount_too_large') : null;
}

export function createAmountRule(options?: RuleOptions): TextRule {
  return createRequiredRule(options).test((text, context) => {
    const message = text ? getAmountError(text) : null;
    return message === null || context.createError({ message });
  });
}

export function createIntegerRule(options: RuleOptions & { min: number; max: number }): TextRule {
  const { min, max } = options;
  return createRequiredRule(options).test({
    message: () => i18n.t('common.validation.integerRange', { min, max }),
    test: (text) => {
      if (!text) return true;
      const value = parseInteger(text);
      return value !== null && value >= min && value <= max;
    },
  });
}
