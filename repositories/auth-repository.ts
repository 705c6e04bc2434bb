import { api } from '@/api/client';
import { clearDrafts } from '@/api/drafts';
import { clearOutbox } from '@/api/outbox';
import { clearSession, saveSession, sessionStore } from '@/api/session';
import { queueRevocation } from '@/api/session-revocation';
import { unwrapReply } from '@/api/transport';
import type { Schemas } from '@/api/types';
import { getLocale } from '@/i18n';

export type SentCode = Schemas['SentCode'];
export type PhoneNumber = { phone: string; country: string };

export async function signInByEmail(body: Schemas['EmailSignInRequest']): Promise<void> {
  await saveSession(await unwrapReply(api.POST('/auth/login', { body })));
}

export async function registerByEmail(values: Schemas['EmailRegistrationRequest']): Promise<void> {
  const body = { ...values, locale: getLocale() };
  await saveSession(await unwrapReply(api.POST('/auth/register', { body })));
}

export function requestSignInCode(number: PhoneNumber): Promise<SentCode> {
  return unwrapReply(api.POST('/auth/otp/request', { body: { ...number, locale: getLocale() } }));
}

/** Signs in and returns null, or returns the registration token of a number without an account. */
export async function signInByPhone(
  body: Schemas['PhoneVerificationRequest'],
): Promise<string | null> {
  const reply = await unwrapReply(api.POST('/auth/otp/verify', { body }));
  if ('registration_token' in reply) return reply.registration_token;
  await saveSession(reply);
  return null;
}

export async function registerByPhone(values: Schemas['PhoneRegistrationRequest']): Promise<void> {
  const body = { ...values, locale: getLocale() };
  await saveSession(await unwrapReply(api.POST('/auth/otp/register', { body })));
}

export function requestPasswordReset(email: string): Promise<SentCode> {
  return unwrapReply(api.POST('/auth/password-reset/request', { body: { email } }));
}

export async function resetPassword(body: Schemas['PasswordResetRequest']): Promise<void> {
  await saveSession(await unwrapReply(api.POST('/auth/password-reset/verify', { body })));
}

/** Works offline too: the server's session then ends on reconnection. */
export async function signOut(): Promise<void> {
  const refresh = sessionStore.getState()?.refresh;
  await Promise.all([clearOutbox(), clearDrafts()]);
  await clearSession();
  if (refresh) await queueRevocation(refresh);
}

export async function signOutEverywhere(): Promise<void> {
  await unwrapReply(api.POST('/auth/logout-all'));
  await Promise.all([clearOutbox(), clearDrafts()]);
  await clearSession();
}
