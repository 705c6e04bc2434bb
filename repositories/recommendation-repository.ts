import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { unwrapReply } from '@/api/transport';
import type { JobFilters } from '@/repositories/job-repository';

export function getRecommendedJobsQuery(filters: JobFilters) {
  return createPagedQuery({
    queryKey: ['jobs', 'recommended', filters],
    fetchPage: (cursor) =>
      unwrapReply(api.GET('/jobs/recommended', { params: { query: { ...filters, cursor } } })),
    meta: { isPersisted: !filters.search, dependsOn: ['freelancers'] },
  });
}
