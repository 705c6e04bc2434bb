import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api/client';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';
import { formatIsoDate } from '@/i18n/dates';
import type { IdentityProof } from '@/repositories/account-repository';
import { shareRemoteFile } from '@/repositories/file-repository';

export type DeletionStatus = Schemas['DeletionStatus'];
export type DeletionBlocker = Schemas['DeletionBlocker'];

// A pending deletion waives the withdrawal minimum.
const DELETION_RESOURCES = ['me', 'withdrawals'];

export function getDeletionStatusQuery() {
  return queryOptions({
    queryKey: ['me', 'deletion'],
    queryFn: () => unwrapReply(api.GET('/me/deletion')),
    meta: { dependsOn: ['contracts', 'payments', 'wallet', 'withdrawals'] },
  });
}

export function requestDeletion(proof: IdentityProof) {
  return writeResources(DELETION_RESOURCES, unwrapReply(api.POST('/me/deletion', { body: proof })));
}

export function cancelDeletion() {
  return writeResources(DELETION_RESOURCES, unwrapReply(api.DELETE('/me/deletion')));
}

export function shareDataExport(): Promise<void> {
  return shareRemoteFile({
    url: '/me/export',
    name: `mithaq-data-${formatIsoDate(new Date())}.json`,
    content_type: 'application/json',
  });
}
