import { queryOptions } from '@tanstack/react-query';

import { getAdapters } from '@/adapters/registry';
import { api } from '@/api/client';
import { createPagedQuery } from '@/api/pagination';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

export type DocumentSummary = Schemas['DocumentSummary'];
export type DocumentDetail = Schemas['DocumentDetail'];
export type BillingDetails = Schemas['BillingDetails'];

export function getDocumentsQuery() {
  return createPagedQuery({
    queryKey: ['documents'],
    fetchPage: (cursor) => unwrapReply(api.GET('/documents', { params: { query: { cursor } } })),
  });
}

/** A document has the id of its payment, refund or commission entry. */
export function getDocumentQuery(documentId: string) {
  const params = { path: { document_id: documentId } };
  return queryOptions({
    queryKey: ['documents', documentId],
    queryFn: () => unwrapReply(api.GET('/documents/{document_id}', { params })),
  });
}

export async function shareDocument(documentId: string): Promise<void> {
  const params = { path: { document_id: documentId } };
  const printable = await unwrapReply(api.GET('/documents/{document_id}/printable', { params }));
  await getAdapters().printer.sharePdf({ html: printable.html, name: printable.file_name });
}

export function getBillingDetailsQuery() {
  return queryOptions({
    queryKey: ['billing-details'],
    queryFn: () => unwrapReply(api.GET('/billing-details')),
  });
}

export function saveBillingDetails(body: BillingDetails): Promise<BillingDetails> {
  return writeResources(['billing-details'], unwrapReply(api.PUT('/billing-details', { body })));
}
