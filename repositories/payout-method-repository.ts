import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

export type PayoutMethod = Schemas['PayoutMethod'];
export type PayoutAccount = Schemas['PayoutAccountRequest'];

const CHANGED_RESOURCES = ['payout-methods', 'withdrawals'];

export function getPayoutMethodsQuery() {
  return queryOptions({
    queryKey: ['payout-methods'],
    queryFn: () => unwrapReply(api.GET('/payout-methods')),
  });
}

export function getEwalletsQuery() {
  return queryOptions({
    queryKey: ['payout-methods', 'ewallets'],
    queryFn: () => unwrapReply(api.GET('/payout-methods/ewallets')),
  });
}

export function checkPayoutAccount(body: PayoutAccount) {
  return unwrapReply(api.POST('/payout-methods/check', { body }));
}

export function addPayoutMethod(body: Schemas['NewPayoutMethodRequest']) {
  return writeResources(CHANGED_RESOURCES, unwrapReply(api.POST('/payout-methods', { body })));
}

export function removePayoutMethod(methodId: string) {
  const params = { path: { method_id: methodId } };
  return writeResources(
    CHANGED_RESOURCES,
    unwrapReply(api.DELETE('/payout-methods/{method_id}', { params })),
  );
}
