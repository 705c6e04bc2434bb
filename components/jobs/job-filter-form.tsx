import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { BUDGET_TYPES } from '@/components/jobs/budget-fields';
import {
  BUDGET_FILTER_SCHEMA,
  BudgetFilterFields,
  createBudgetFilterValues,
  parseBudgetFilter,
  useDefaultCurrency,
  type BudgetFilterValues,
} from '@/components/jobs/budget-filter';
import { FilterActions, FilterChips } from '@/components/ui/filters';
import { Form } from '@/components/ui/form';
import type { Currency } from '@/i18n/money';
import type { JobFilters } from '@/repositories/job-repository';

const PERIODS = [
  { name: 'day', dayCount: 1 },
  { name: 'week', dayCount: 7 },
  { name: 'month', dayCount: 30 },
] as const;

type FilterValues = BudgetFilterValues & {
  budget_type: Schemas['BudgetType'] | '';
  posted_within_days: string;
};

function createJobFilterValues(filters: JobFilters): FilterValues {
  return {
    budget_type: filters.budget_type ?? '',
    ...createBudgetFilterValues(filters),
    posted_within_days: String(filters.posted_within_days ?? ''),
  };
}

function parseJobFilters(values: FilterValues, defaultCurrency: Currency): JobFilters {
  return {
    budget_type: values.budget_type || undefined,
    ...parseBudgetFilter(values, defaultCurrency),
    posted_within_days: Number(values.posted_within_days) || undefined,
  };
}

type JobFilterFormProps = { filters: JobFilters; onApply: (changes: JobFilters) => void };

export function JobFilterForm({ filters, onApply }: JobFilterFormProps) {
  const { t } = useTranslation();
  const defaultCurrency = useDefaultCurrency();

  function applyValues(values: FilterValues) {
    onApply(parseJobFilters(values, defaultCurrency));
  }

  return (
    <Form
      initialValues={createJobFilterValues(filters)}
      validationSchema={BUDGET_FILTER_SCHEMA}
      onSubmit={applyValues}
    >
      <FilterChips
        name="budget_type"
        label={t('jobs.fields.budgetType')}
        options={BUDGET_TYPES.map((value) => ({ value, label: t(`jobs.budgetTypes.${value}`) }))}
      />
      <BudgetFilterFields label={t('jobs.fields.currency')} />
      <FilterChips
        name="posted_within_days"
        label={t('jobs.filters.posted')}
        options={PERIODS.map(({ name, dayCount }) => ({
          value: String(dayCount),
          label: t(`jobs.filters.periods.${name}`),
        }))}
      />
      <FilterActions
        applyLabel={t('jobs.filters.apply')}
        onReset={() => applyValues(createJobFilterValues({}))}
      />
    </Form>
  );
}
