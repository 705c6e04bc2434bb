import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';
import type { Currency } from '@/i18n/money';

export type Withdrawal = Schemas['Withdrawal'];
export type WithdrawalOptions = Schemas['WithdrawalOptions'];

export function getWithdrawalOptionsQuery(currency: Currency) {
  return queryOptions({
    queryKey: ['withdrawals', 'options', currency],
    queryFn: () =>
      unwrapReply(api.GET('/withdrawals/options', { params: { query: { currency } } })),
    meta: { dependsOn: ['wallet', 'verification'] },
  });
}

export function getWithdrawalQuery(withdrawalId: string) {
  const params = { path: { withdrawal_id: withdrawalId } };
  return queryOptions({
    queryKey: ['withdrawals', withdrawalId],
    queryFn: () => unwrapReply(api.GET('/withdrawals/{withdrawal_id}', { params })),
  });
}

export function confirmWithdrawalIdentity(body: Schemas['IdentityConfirmationRequest']) {
  return unwrapReply(api.POST('/withdrawals/confirmation', { body }));
}

export function requestWithdrawal(body: Schemas['NewWithdrawalRequest'], idempotencyKey: string) {
  const params = { header: { 'Idempotency-Key': idempotencyKey } };
  return writeResources(
    ['wallet', 'withdrawals', 'dashboard'],
    unwrapReply(api.POST('/withdrawals', { params, body })),
  );
}
