import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import { getLocale } from '@/i18n';

export function getLegalPageQuery(slug: string) {
  const params = { path: { slug }, query: { locale: getLocale() } };
  return queryOptions({
    queryKey: ['legal', 'pages', params],
    queryFn: () => unwrapReply(api.GET('/legal/pages/{slug}', { params })),
    meta: { isPersisted: true },
  });
}

export function getTermsStatusQuery() {
  return queryOptions({
    queryKey: ['legal', 'acceptance'],
    queryFn: () => unwrapReply(api.GET('/legal/acceptance')),
  });
}

export function acceptTerms(version: string) {
  const reply = unwrapReply(api.POST('/legal/acceptance', { body: { version } }));
  return writeResources(['legal', 'me'], reply);
}
