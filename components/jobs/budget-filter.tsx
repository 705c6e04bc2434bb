import { object } from 'yup';

import {
  BudgetRangeFields,
  createBudgetRules,
  CURRENCIES,
  formatBudgetInput,
} from '@/components/jobs/budget-fields';
import { FilterChips } from '@/components/ui/filters';
import { useFormField } from '@/components/ui/form';
import { useOptionalUser } from '@/hooks/use-session';
import { getCurrencySymbol, type Currency } from '@/i18n/money';
import { parseAmount } from '@/utils/typed-input';

export const BUDGET_FILTER_SCHEMA = object(createBudgetRules({ isOptional: true }));

type BudgetFilter = { currency?: Currency; budget_min?: string; budget_max?: string };

export type BudgetFilterValues = {
  currency: Currency | '';
  budget_min: string;
  budget_max: string;
};

export function useDefaultCurrency(): Currency {
  return useOptionalUser()?.default_currency ?? 'SAR';
}

export function createBudgetFilterValues(filter: BudgetFilter): BudgetFilterValues {
  return {
    currency: filter.currency ?? '',
    budget_min: formatBudgetInput(filter.budget_min),
    budget_max: formatBudgetInput(filter.budget_max),
  };
}

export function parseBudgetFilter(
  values: BudgetFilterValues,
  defaultCurrency: Currency,
): BudgetFilter {
  const min = parseAmount(values.budget_min) ?? undefined;
  const max = parseAmount(values.budget_max) ?? undefined;
  return {
    currency: values.currency || (min || max ? defaultCurrency : undefined),
    budget_min: min,
    budget_max: max,
  };
}

/** The enclosing Form's BudgetFilterValues. `label` is that of the currency field. */
export function BudgetFilterFields({ label }: { label: string }) {
  const defaultCurrency = useDefaultCurrency();
  const currency = useFormField<BudgetFilterValues['currency']>('currency').value;
  return (
    <>
      <FilterChips
        name="currency"
        label={label}
        options={CURRENCIES.map((value) => ({ value, label: getCurrencySymbol(value) }))}
      />
      <BudgetRangeFields currency={currency || defaultCurrency} />
    </>
  );
}
