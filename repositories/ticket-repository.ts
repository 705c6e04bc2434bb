import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';
import {
  getCaseOptions,
  PRIVATE_CASE_DATA_OPTIONS,
  writeCase,
} from '@/repositories/agent-repository';

export type Ticket = Schemas['Ticket'];
export type TicketSummary = Schemas['TicketSummary'];
export type TicketMessage = Schemas['TicketMessage'];

const CHANGED_RESOURCES = ['tickets'];

export function getTicketsQuery() {
  return createPagedQuery({
    queryKey: ['tickets', 'list'],
    fetchPage: (cursor) => unwrapReply(api.GET('/tickets', { params: { query: { cursor } } })),
    meta: { isPersisted: true },
  });
}

export function getTicketQuery(ticketId: string) {
  const params = { path: { ticket_id: ticketId } };
  return queryOptions({
    queryKey: ['tickets', ticketId],
    queryFn: () => unwrapReply(api.GET('/tickets/{ticket_id}', { params })),
    meta: { isPersisted: true },
  });
}

export function openTicket(body: Schemas['TicketInputRequest'], idempotencyKey: string) {
  const params = { header: { 'Idempotency-Key': idempotencyKey } };
  return writeResources(CHANGED_RESOURCES, unwrapReply(api.POST('/tickets', { params, body })));
}

export function replyToTicket(
  ticketId: string,
  body: Schemas['TicketReplyRequest'],
  idempotencyKey: string,
) {
  const params = { path: { ticket_id: ticketId }, header: { 'Idempotency-Key': idempotencyKey } };
  const reply = api.POST('/tickets/{ticket_id}/replies', { params, body });
  return writeResources(CHANGED_RESOURCES, unwrapReply(reply));
}

export function closeTicket(ticketId: string) {
  const params = { path: { ticket_id: ticketId } };
  const reply = api.POST('/tickets/{ticket_id}/close', { params });
  return writeResources(CHANGED_RESOURCES, unwrapReply(reply));
}

export function getTicketCaseQuery(caseId: string) {
  return queryOptions({
    ...PRIVATE_CASE_DATA_OPTIONS,
    queryKey: ['agent', 'cases', caseId, 'ticket'],
    queryFn: () => unwrapReply(api.GET('/agent/cases/{case_id}/ticket', getCaseOptions(caseId))),
  });
}

export function answerTicket(caseId: string, body: Schemas['TicketAnswerRequest']) {
  const options = { ...getCaseOptions(caseId), body };
  return writeCase(unwrapReply(api.POST('/agent/cases/{case_id}/ticket', options)));
}
