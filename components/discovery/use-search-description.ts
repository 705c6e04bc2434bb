import { useTranslation } from 'react-i18next';

import { useCategoryOptions } from '@/components/jobs/use-category-options';
import { formatMoney, formatMoneyRange, getCurrencySymbol } from '@/i18n/money';
import type { SavedSearch } from '@/repositories/saved-search-repository';

/** The first criterion names the search, and the others are its details. */
export function useSearchDescription(search: SavedSearch): { title: string; details: string[] } {
  const { t } = useTranslation();
  const category = useCategoryOptions().find(({ value }) => value === search.category_id);

  function describeBudget({ budget_min: min, budget_max: max, currency }: SavedSearch) {
    if (!currency) return null;
    if (min && max) return formatMoneyRange(min, max, currency);
    if (min) return t('discovery.searches.budgetFrom', { limit: formatMoney(min, currency) });
    if (max) return t('discovery.searches.budgetUpTo', { limit: formatMoney(max, currency) });
    return t('discovery.searches.inCurrency', { symbol: getCurrencySymbol(currency) });
  }

  const dayCount = search.posted_within_days;
  const [title = t('discovery.searches.allJobs'), ...details] = [
    search.search,
    category?.label,
    search.budget_type && t(`jobs.budgetTypes.${search.budget_type}`),
    describeBudget(search),
    dayCount ? t('discovery.searches.period', { count: dayCount }) : null,
  ].flatMap((criterion) => criterion || []);
  return { title, details };
}
