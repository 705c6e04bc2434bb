import type { Page } from '@playwright/test';
import { randomInt } from 'node:crypto';

import { getInput } from '@/e2e/support/controls';
import { waitForSentMessage } from '@/e2e/support/dev-server';
import { i18n } from '@/i18n';

export function createPhoneNumber() {
  const subscriberNumber = `55${randomInt(1_000_000, 9_999_999)}`;
  return { local: `0${subscriberNumber}`, international: `+966${subscriberNumber}` };
}

/** Waits for a message to `recipient` whose subject contains `subject`, and returns its code. */
export async function waitForCode(channel: 'email' | 'sms', recipient: string, subject = '') {
  const { body } = await waitForSentMessage(channel, recipient, (message) =>
    message.subject.includes(subject),
  );
  return body.match(/\d{6}/)?.[0] ?? '';
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await getInput(page, i18n.t('auth.fields.code')).fill(code);
}
