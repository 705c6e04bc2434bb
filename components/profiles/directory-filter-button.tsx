import { useTranslation } from 'react-i18next';

import {
  BUDGET_FILTER_SCHEMA,
  BudgetFilterFields,
  createBudgetFilterValues,
  parseBudgetFilter,
  useDefaultCurrency,
} from '@/components/jobs/budget-filter';
import { useSkillSuggestions } from '@/components/profiles/use-skill-suggestions';
import { FilterActions, FilterButton, FilterChips } from '@/components/ui/filters';
import { Form, useFormField } from '@/components/ui/form';
import { FormSelectField } from '@/components/ui/form-fields';
import { SwitchRow } from '@/components/ui/list-row';
import { TagsField } from '@/components/ui/tags-field';
import { useDisclosure } from '@/hooks/use-disclosure';
import { COUNTRIES, getCountryName } from '@/i18n/countries';
import type { Currency } from '@/i18n/money';
import type { DirectoryFilters } from '@/repositories/profile-repository';

const MINIMUM_RATINGS = ['4.5', '4.0', '3.0'];

function createFilterValues(filters: DirectoryFilters) {
  const { currency, rate_min: budget_min, rate_max: budget_max } = filters;
  return {
    ...createBudgetFilterValues({ currency, budget_min, budget_max }),
    skill: filters.skill ?? '',
    country: filters.country ?? '',
    rating_min: filters.rating_min ?? '',
    is_verified: filters.is_verified ?? false,
  };
}

type FilterValues = ReturnType<typeof createFilterValues>;

function createFilters(values: FilterValues, defaultCurrency: Currency): DirectoryFilters {
  const budget = parseBudgetFilter(values, defaultCurrency);
  return {
    skill: values.skill || undefined,
    country: values.country || undefined,
    currency: budget.currency,
    rate_min: budget.budget_min,
    rate_max: budget.budget_max,
    rating_min: values.rating_min || undefined,
    is_verified: values.is_verified || undefined,
  };
}

type DirectoryFilterButtonProps = {
  filters: DirectoryFilters;
  onChange: (changes: DirectoryFilters) => void;
};

export function DirectoryFilterButton({ filters, onChange }: DirectoryFilterButtonProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const defaultCurrency = useDefaultCurrency();
  const { skill, country, currency, rating_min, is_verified } = filters;

  function applyValues(values: FilterValues) {
    onChange(createFilters(values, defaultCurrency));
    sheet.close();
  }

  return (
    <FilterButton
      title={t('profiles.filters.title')}
      activeCount={[skill, country, currency, rating_min, is_verified].filter(Boolean).length}
      sheet={sheet}
    >
      <Form
        initialValues={createFilterValues(filters)}
        validationSchema={BUDGET_FILTER_SCHEMA}
        onSubmit={applyValues}
      >
        <VerifiedField />
        <SkillField />
        <FormSelectField
          name="country"
          label={t('profiles.filters.country')}
          options={[
            { value: '', label: t('profiles.filters.anyCountry') },
            ...COUNTRIES.map((value) => ({ value, label: getCountryName(value) })),
          ]}
        />
        <FilterChips
          name="rating_min"
          label={t('profiles.filters.rating')}
          options={MINIMUM_RATINGS.map((value) => ({
            value,
            label: t('profiles.filters.ratingFrom', { rating: value }),
          }))}
        />
        <BudgetFilterFields label={t('profiles.hourlyRate')} />
        <FilterActions
          applyLabel={t('profiles.filters.apply')}
          onReset={() => applyValues(createFilterValues({}))}
        />
      </Form>
    </FilterButton>
  );
}

function VerifiedField() {
  const { t } = useTranslation();
  const { value, onChange } = useFormField<boolean>('is_verified');
  return (
    <SwitchRow
      icon="shield-checkmark-outline"
      title={t('profiles.filters.verified')}
      value={value}
      onChange={onChange}
    />
  );
}

/** Holds one skill: another replaces it. */
function SkillField() {
  const { t } = useTranslation();
  const { value, onChange } = useFormField<string>('skill');
  const suggestions = useSkillSuggestions();
  return (
    <TagsField
      label={t('profiles.filters.skill')}
      placeholder={t('profiles.filters.skillPlaceholder')}
      value={value ? [value] : []}
      onChange={(skills) => onChange(skills.at(-1) ?? '')}
      suggestions={value ? undefined : suggestions}
    />
  );
}
