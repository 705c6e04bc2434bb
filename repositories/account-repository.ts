import { api } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { updateSessionUser, type User } from '@/api/session';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';
import type { SentCode } from '@/repositories/auth-repository';

export type IdentityProof = { password: string } | { code: string };

async function saveUser(pendingUser: Promise<User>): Promise<void> {
  const user = await pendingUser;
  // A read that started before the write would bring the old details back.
  await queryClient.cancelQueries({ queryKey: ['me'], exact: true });
  await updateSessionUser(user);
}

export function updateAccount(body: Schemas['PatchedUserUpdateRequest']): Promise<void> {
  return saveUser(unwrapReply(api.PATCH('/me', { body })));
}

export function requestConfirmationCode(): Promise<SentCode> {
  return unwrapReply(api.POST('/me/confirmation-code'));
}

export function changePassword(body: Schemas['PasswordChangeRequest']): Promise<void> {
  return saveUser(unwrapReply(api.POST('/me/password', { body })));
}

export function requestEmailVerification(): Promise<SentCode> {
  return unwrapReply(api.POST('/me/email-verification/request'));
}

export function verifyEmail(code: string): Promise<void> {
  return saveUser(unwrapReply(api.POST('/me/email-verification/verify', { body: { code } })));
}

export function requestEmailChange(body: Schemas['EmailChangeRequest']): Promise<SentCode> {
  return unwrapReply(api.POST('/me/email/request', { body }));
}

export function changeEmail(body: Schemas['EmailVerificationRequest']): Promise<void> {
  return saveUser(unwrapReply(api.POST('/me/email/verify', { body })));
}

export function requestPhoneChange(body: Schemas['PhoneChangeRequest']): Promise<SentCode> {
  return unwrapReply(api.POST('/me/phone/request', { body }));
}

export function changePhone(body: Schemas['PhoneVerificationRequest']): Promise<void> {
  return saveUser(unwrapReply(api.POST('/me/phone/verify', { body })));
}
