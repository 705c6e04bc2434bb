import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { invalidateResources, queryClient } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

export type Checkout = Schemas['Checkout'];
export type Payment = Schemas['Payment'];
export type PaymentOrder = Omit<Schemas['HireRequest'], 'proposal_version'>;

/** A hire, a contract's next milestone or, without `milestoneId`, an hourly top-up. */
export type PaymentTarget =
  { proposalId: string; proposalVersion: number } | { contractId: string; milestoneId?: string };

const STATUS_CHECK_INTERVAL_MS = 2000;

function fetchCheckout(target: PaymentTarget): Promise<Checkout> {
  if ('proposalId' in target) {
    const query = { proposal_version: target.proposalVersion };
    const params = { path: { id: target.proposalId }, query };
    return unwrapReply(api.GET('/proposals/{id}/checkout', { params }));
  }
  const params = { path: { id: target.contractId }, query: { milestone_id: target.milestoneId } };
  return unwrapReply(api.GET('/contracts/{id}/checkout', { params }));
}

/** `checkoutId` is unique per opening of the sheet, so an earlier quote is never shown. */
export function getCheckoutQuery(target: PaymentTarget, checkoutId: string) {
  return queryOptions({
    queryKey: ['payments', 'checkout', checkoutId, target],
    queryFn: () => fetchCheckout(target),
    gcTime: 0,
  });
}

export function createPayment(target: PaymentTarget, order: PaymentOrder, idempotencyKey: string) {
  const header = { 'Idempotency-Key': idempotencyKey };
  if ('proposalId' in target) {
    const params = { path: { id: target.proposalId }, header };
    const body = { ...order, proposal_version: target.proposalVersion };
    return unwrapReply(api.POST('/proposals/{id}/hire', { params, body }));
  }
  const params = { path: { id: target.contractId }, header };
  const body = { ...order, milestone_id: target.milestoneId };
  return unwrapReply(api.POST('/contracts/{id}/payments', { params, body }));
}

/** Starts from `payment` and asks the server to check it for as long as it is initiated. */
export function getPaymentStatusQuery(payment: Payment | null) {
  const id = payment?.id ?? '';
  return queryOptions({
    queryKey: ['payments', 'status', id],
    queryFn: (): Promise<Payment | null> =>
      unwrapReply(api.POST('/payments/{id}/check', { params: { path: { id } } })),
    initialData: payment,
    enabled: (query) => query.state.data?.status === 'initiated',
    refetchInterval: STATUS_CHECK_INTERVAL_MS,
    gcTime: 0,
  });
}

export async function cancelPayment(id: string): Promise<void> {
  const params = { path: { id } };
  const payment = await unwrapReply(api.POST('/payments/{id}/cancel', { params }));
  const { queryKey } = getPaymentStatusQuery(payment);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, payment);
}

export function invalidatePaymentResources(): Promise<void> {
  return invalidateResources(['contracts', 'proposals', 'jobs', 'dashboard']);
}

export function getContractPaymentsQuery(id: string) {
  return createPagedQuery({
    queryKey: ['contracts', id, 'payments'],
    fetchPage: (cursor) =>
      unwrapReply(
        api.GET('/contracts/{id}/payments', { params: { path: { id }, query: { cursor } } }),
      ),
  });
}
