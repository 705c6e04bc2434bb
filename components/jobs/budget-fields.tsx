import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { FieldRow } from '@/components/ui/field-frame';
import { FormTextField } from '@/components/ui/form-fields';
import { i18n } from '@/i18n';
import { getCurrencySymbol, type Currency } from '@/i18n/money';
import { createAmountRule } from '@/i18n/validation';
import { parseAmount } from '@/utils/typed-input';

export const BUDGET_TYPES: readonly Schemas['BudgetType'][] = ['fixed', 'hourly'];
export const CURRENCIES: readonly Currency[] = ['SAR', 'AED', 'EGP', 'USD'];

export function createBudgetRules(options: { isOptional: boolean }) {
  return {
    budget_min: createAmountRule(options),
    budget_max: createAmountRule(options).test({
      message: () => i18n.t('jobs.errors.budget_range_reversed'),
      test: (text = '', context) => {
        const max = parseAmount(text);
        const min = parseAmount(context.parent.budget_min ?? '');
        return max === null || min === null || Number(max) >= Number(min);
      },
    }),
  };
}

export function formatBudgetInput(amount: string | null | undefined): string {
  return amount?.replace(/\.00$/, '') ?? '';
}

/** The enclosing Form's `budget_min` and `budget_max`. */
export function BudgetRangeFields({ currency }: { currency: Currency }) {
  const { t } = useTranslation();
  const fieldProps = { kind: 'amount', suffix: getCurrencySymbol(currency) } as const;
  return (
    <FieldRow>
      <FormTextField name="budget_min" label={t('jobs.fields.budgetMin')} {...fieldProps} />
      <FormTextField name="budget_max" label={t('jobs.fields.budgetMax')} {...fieldProps} />
    </FieldRow>
  );
}
