import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

export type Dashboard = Schemas['Dashboard'];
export type WaitingItem = Schemas['WaitingItem'];
export type MonthlyEarnings = Schemas['MonthlyEarnings'];

export function getDashboardQuery(role: Schemas['Role']) {
  return queryOptions({
    queryKey: ['dashboard', role],
    queryFn: () => unwrapReply(api.GET('/dashboard', { params: { query: { role } } })),
    meta: {
      isPersisted: true,
      dependsOn: [
        'contracts',
        'jobs',
        'proposals',
        'invitations',
        'verification',
        'tickets',
        'payout-methods',
      ],
    },
  });
}

export function getEarningsQuery() {
  return queryOptions({
    queryKey: ['dashboard', 'earnings'],
    queryFn: () => unwrapReply(api.GET('/dashboard/earnings')),
    meta: { dependsOn: ['wallet'] },
  });
}
