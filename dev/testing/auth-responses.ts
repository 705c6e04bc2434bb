import { HttpResponse } from 'msw';

import { createUser } from '@/dev/testing/users';

export function createSessionResponse(status = 200) {
  return HttpResponse.json(
    { access: 'access', refresh: 'refresh', user: createUser() },
    { status },
  );
}

export function createSentCodeResponse(address: string) {
  return HttpResponse.json({ address, resend_after_seconds: 60 });
}
