import { useTranslation } from 'react-i18next';

import { JobFilterForm } from '@/components/jobs/job-filter-form';
import { FilterButton } from '@/components/ui/filters';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { JobFilters } from '@/repositories/job-repository';

type JobFilterButtonProps = { filters: JobFilters; onChange: (changes: JobFilters) => void };

export function JobFilterButton({ filters, onChange }: JobFilterButtonProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  // A budget range always has a currency, and the two count as one filter.
  const activeFilters = [filters.budget_type, filters.currency, filters.posted_within_days].filter(
    Boolean,
  );

  function applyFilters(changes: JobFilters) {
    onChange(changes);
    sheet.close();
  }

  return (
    <FilterButton title={t('jobs.filters.title')} activeCount={activeFilters.length} sheet={sheet}>
      <JobFilterForm filters={filters} onApply={applyFilters} />
    </FilterButton>
  );
}
