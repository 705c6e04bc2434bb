import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import type { Schemas } from '@/api/types';
import {
  BUDGET_TYPES,
  BudgetRangeFields,
  createBudgetRules,
  CURRENCIES,
  formatBudgetInput,
} from '@/components/jobs/budget-fields';
import { Button } from '@/components/ui/button';
import { Chip, type Option } from '@/components/ui/choices';
import { FieldFrame } from '@/components/ui/field-frame';
import { Form, SubmitButton, useFormField } from '@/components/ui/form';
import { Divider, Row } from '@/components/ui/layout';
import { useOptionalUser } from '@/hooks/use-session';
import { getCurrencySymbol, type Currency } from '@/i18n/money';
import type { JobFilters } from '@/repositories/job-repository';
import { parseAmount } from '@/utils/typed-input';

const PERIODS = [
  { name: 'day', dayCount: 1 },
  { name: 'week', dayCount: 7 },
  { name: 'month', dayCount: 30 },
] as const;

const FILTER_SCHEMA = object(createBudgetRules({ isOptional: true }));

type FilterValues = {
  budget_type: Schemas['BudgetType'] | '';
  currency: Currency | '';
  budget_min: string;
  budget_max: string;
  posted_within_days: string;
};

function createFilterValues(filters: JobFilters): FilterValues {
  return {
    budget_type: filters.budget_type ?? '',
    currency: filters.currency ?? '',
    budget_min: formatBudgetInput(filters.budget_min),
    budget_max: formatBudgetInput(filters.budget_max),
    posted_within_days: String(filters.posted_within_days ?? ''),
  };
}

function createFilters(values: FilterValues, defaultCurrency: Currency): JobFilters {
  const min = parseAmount(values.budget_min) ?? undefined;
  const max = parseAmount(values.budget_max) ?? undefined;
  return {
    budget_type: values.budget_type || undefined,
    currency: values.currency || (min || max ? defaultCurrency : undefined),
    budget_min: min,
    budget_max: max,
    posted_within_days: Number(values.posted_within_days) || undefined,
  };
}

type JobFilterFormProps = { filters: JobFilters; onApply: (changes: JobFilters) => void };

export function JobFilterForm({ filters, onApply }: JobFilterFormProps) {
  const { t } = useTranslation();
  const defaultCurrency = useOptionalUser()?.default_currency ?? 'SAR';

  function applyValues(values: FilterValues) {
    onApply(createFilters(values, defaultCurrency));
  }

  return (
    <Form
      initialValues={createFilterValues(filters)}
      validationSchema={FILTER_SCHEMA}
      onSubmit={applyValues}
    >
      <FilterChips
        name="budget_type"
        label={t('jobs.fields.budgetType')}
        options={BUDGET_TYPES.map((value) => ({ value, label: t(`jobs.budgetTypes.${value}`) }))}
      />
      <FilterChips
        name="currency"
        label={t('jobs.fields.currency')}
        options={CURRENCIES.map((value) => ({ value, label: getCurrencySymbol(value) }))}
      />
      <FilterRangeFields defaultCurrency={defaultCurrency} />
      <FilterChips
        name="posted_within_days"
        label={t('jobs.filters.posted')}
        options={PERIODS.map(({ name, dayCount }) => ({
          value: String(dayCount),
          label: t(`jobs.filters.periods.${name}`),
        }))}
      />
      <Divider />
      <SubmitButton label={t('jobs.filters.apply')} requiresNetwork={false} />
      <Button
        label={t('jobs.filters.reset')}
        variant="plain"
        isCompact
        onPress={() => applyValues(createFilterValues({}))}
      />
    </Form>
  );
}

function FilterRangeFields({ defaultCurrency }: { defaultCurrency: Currency }) {
  const currency = useFormField<FilterValues['currency']>('currency').value;
  return <BudgetRangeFields currency={currency || defaultCurrency} />;
}

type FilterChipsProps = { name: keyof FilterValues; label: string; options: Option<string>[] };

function FilterChips({ name, label, options }: FilterChipsProps) {
  const { t } = useTranslation();
  const field = useFormField<string>(name);
  return (
    <FieldFrame label={label}>
      <Row wraps>
        {[{ value: '', label: t('jobs.filters.any') }, ...options].map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
