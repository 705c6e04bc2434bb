import { expect } from '@playwright/test';

import { API_URL } from '@/e2e/support/environment';

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The server's clock only moves forward, and keeps its offset for later tests. */
export async function getServerTime(): Promise<Date> {
  const response = await fetch(`${API_URL}/dev/clock`);
  return new Date((await response.json()).now);
}

/** Returns a date such as "2027-01-20", `dayCount` days after the server's today. */
export async function getFutureDate(dayCount: number): Promise<string> {
  const time = (await getServerTime()).getTime() + dayCount * DAY * 1000;
  return new Date(time).toLocaleDateString('en-CA', { timeZone: 'Asia/Riyadh' });
}

export async function advanceServerClock(seconds: number): Promise<void> {
  const response = await fetch(`${API_URL}/dev/clock`, {
    method: 'POST',
    body: JSON.stringify({ seconds }),
  });
  if (!response.ok) throw new Error(`POST /dev/clock answered ${response.status}.`);
}

const OUTBOX_POLL_INTERVAL_MS = 25;

type Channel = 'email' | 'sms' | 'push';
type SentMessage = { subject: string; body: string; html: string; data: Record<string, string> };

/** Newest first. Delivery is asynchronous, so read it inside `expect.poll`. */
export async function getSentMessages(channel: Channel, recipient: string) {
  const response = await fetch(
    `${API_URL}/dev/outbox.json?${new URLSearchParams({ channel, recipient })}`,
  );
  const messages: SentMessage[] = await response.json();
  return messages;
}

/** Returns the newest message that satisfies `isMatch`. */
export async function waitForSentMessage(
  channel: Channel,
  recipient: string,
  isMatch: (message: SentMessage) => boolean,
) {
  const findMessage = async () => (await getSentMessages(channel, recipient)).find(isMatch);
  await expect.poll(findMessage, { intervals: [OUTBOX_POLL_INTERVAL_MS] }).toBeDefined();
  const message = await findMessage();
  if (!message) throw new Error(`No matching ${channel} was sent to ${recipient}.`);
  return message;
}
