import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import type { Locale } from '@/constants/locales';
import { useLocale } from '@/hooks/use-locale';
import { getCategoriesQuery } from '@/repositories/job-repository';

function createCategoryOption(category: Schemas['Category'], locale: Locale) {
  return {
    value: category.id,
    slug: category.slug,
    label: category[`name_${locale}`],
    description: category[`description_${locale}`],
  };
}

/** The categories in the app's language. The list is empty until they load. */
export function useCategoryOptions() {
  const locale = useLocale();
  const { data: categories = [] } = useQuery(getCategoriesQuery());
  return categories.map((category) => createCategoryOption(category, locale));
}
