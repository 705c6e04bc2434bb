import type { JobFilters } from '@/repositories/job-repository';
import type { SavedSearch } from '@/repositories/saved-search-repository';

export function getSearchFilters(search: SavedSearch): JobFilters {
  return {
    search: search.search || undefined,
    category_id: search.category_id ?? undefined,
    employer_id: search.employer_id ?? undefined,
    budget_type: search.budget_type ?? undefined,
    currency: search.currency ?? undefined,
    budget_min: search.budget_min ?? undefined,
    budget_max: search.budget_max ?? undefined,
    posted_within_days: search.posted_within_days ?? undefined,
  };
}

/** Equal for filters as typed and as the server returns them. */
export function createFilterKey(filters: JobFilters): string {
  const values = {
    ...filters,
    search: filters.search?.trim(),
    budget_min: Number(filters.budget_min),
    budget_max: Number(filters.budget_max),
  };
  const activeEntries = Object.entries(values).filter(([, value]) => value);
  return JSON.stringify(activeEntries.sort());
}
