import { readFileSync } from 'node:fs';

import type { Schemas } from '@/api/types';
import { claimCase, signInAgent } from '@/e2e/support/agent';
import type { TestFile } from '@/e2e/support/files';
import { unwrapReply, type TestUser } from '@/e2e/support/users';

export const ID_IMAGE: TestFile = {
  name: 'جواز السفر.png',
  mimeType: 'image/png',
  buffer: readFileSync('assets/images/icon.png'),
};

export async function submitPassport(user: TestUser): Promise<void> {
  const form = new FormData();
  form.append('side', 'front');
  form.append('file', new Blob([new Uint8Array(ID_IMAGE.buffer)]), ID_IMAGE.name);
  await unwrapReply(
    user.api.POST('/verification/images', {
      bodySerializer: () => form,
      body: { side: 'front', file: ID_IMAGE.name },
    }),
  );
  const body = { document_type: 'passport', legal_name: user.name } as const;
  await unwrapReply(user.api.POST('/verification', { body }));
}

/** Submits a passport, and has an agent decide it. */
export async function verifyIdentity(
  user: TestUser,
  body: Schemas['ApprovalDecisionRequest'] = { outcome: 'approved', reason: '' },
): Promise<void> {
  await submitPassport(user);
  const agent = await signInAgent();
  const options = await claimCase(agent, 'verification', user);
  await unwrapReply(agent.api.POST('/agent/cases/{case_id}/verification', { ...options, body }));
}
