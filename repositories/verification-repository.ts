import { queryOptions } from '@tanstack/react-query';

import type { PickedFile } from '@/adapters/files';
import { getAdapters } from '@/adapters/registry';
import { api } from '@/api/client';
import { postForm } from '@/api/file-transfer';
import { writeResources } from '@/api/query-client';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';

export type VerificationState = Schemas['VerificationState'];
export type DocumentSide = Schemas['IdentityImage']['side'];

export function getVerificationQuery() {
  return queryOptions({
    queryKey: ['verification'],
    queryFn: () => unwrapReply(api.GET('/verification')),
  });
}

export async function uploadIdentityImage(side: DocumentSide, file: PickedFile): Promise<void> {
  const form = new FormData();
  form.append('side', side);
  await getAdapters().files.appendToForm(form, 'file', file);
  await postForm('/verification/images', form);
}

export function submitVerification(body: Schemas['VerificationSubmissionRequest']) {
  return writeResources(['verification', 'me'], unwrapReply(api.POST('/verification', { body })));
}
