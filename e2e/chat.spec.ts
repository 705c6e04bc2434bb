import {
  createChat,
  getBubbles,
  getComposer,
  getStatusMark,
  getStoredTexts,
  sendMessage,
} from '@/e2e/support/chat';
import { submitMilestone } from '@/e2e/support/contracts';
import { getButton, getText } from '@/e2e/support/controls';
import { getSentMessages, HOUR, MINUTE } from '@/e2e/support/dev-server';
import { attachFiles, createPdf } from '@/e2e/support/files';
import { hireFreelancer } from '@/e2e/support/payments';
import { SECOND_API_URL, startSecondServer } from '@/e2e/support/server-process';
import { expect, test } from '@/e2e/support/test';
import { registerUser, unwrapReply } from '@/e2e/support/users';
import { formatMoney } from '@/i18n/money';

const TEXT = 'متى يمكنك البدء؟';

function createNumberedTexts(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `رسالة رقم ${index + 1}.`);
}

test('acceptance check 12: an offline message shows as queued, then is delivered on reconnect', async ({
  openApp,
  t,
}) => {
  const { employer, freelancer, chatId, chatPath } = await createChat();
  const sender = await openApp(employer, chatPath);
  const recipient = await openApp(freelancer, chatPath);
  await getText(sender, t('chat.thread.emptyTitle')).waitFor();
  await sender.context().setOffline(true);

  await sendMessage(sender, t, TEXT);

  await expect(getStatusMark(sender, TEXT, t('chat.status.queued'))).toBeVisible();
  expect(await getStoredTexts(employer, chatId)).toEqual([]);

  await sender.context().setOffline(false);

  await expect(getBubbles(recipient)).toContainText([TEXT]);
  await expect(getStatusMark(sender, TEXT, t('chat.status.read'))).toBeVisible();
  expect(await getStoredTexts(employer, chatId)).toEqual([TEXT]);
});

test('typing shows on the other phone, and expires when the sender loses the network', async ({
  openApp,
  t,
}) => {
  const { employer, freelancer, chatPath } = await createChat();
  const sender = await openApp(employer, chatPath);
  const peer = await openApp(freelancer, chatPath);
  await getText(sender, t('chat.roles.freelancer')).waitFor();
  await getText(peer, t('chat.roles.employer')).waitFor();

  await getComposer(sender, t).fill(TEXT);
  await expect(getText(peer, t('chat.typing'))).toBeVisible();

  await sender.context().setOffline(true);
  await expect(getText(peer, t('chat.typing'))).toBeHidden();
});

test('a message counts as unread until its thread opens, which the sender sees', async ({
  openApp,
  t,
}) => {
  const { employer, freelancer, chatPath } = await createChat();
  const sender = await openApp(employer, chatPath);
  const reader = await openApp(freelancer, '/messages');
  const unreadLabels = reader.getByLabel(t('chat.unreadCount', { total: 1 }));
  await getText(reader, t('chat.list.emptyTitle')).waitFor();

  await sendMessage(sender, t, TEXT);

  // One on the thread's row and one on the tab.
  await expect(unreadLabels).toHaveCount(2);
  await expect(getStatusMark(sender, TEXT, t('chat.status.sent'))).toBeVisible();

  await getText(reader, TEXT).click();

  await expect(getStatusMark(sender, TEXT, t('chat.status.read'))).toBeVisible();
  await expect(unreadLabels).toHaveCount(0);
});

test('a file reaches the peer, who downloads it', async ({ openApp, t }) => {
  const { employer, freelancer, chatPath } = await createChat();
  const sender = await openApp(freelancer, chatPath);
  const recipient = await openApp(employer, chatPath);
  const name = 'دليل التشغيل.pdf';

  await attachFiles(sender, t, [createPdf(name)]);
  const download = recipient.waitForEvent('download');
  await getButton(recipient, t('files.open', { name })).click();

  expect((await download).suggestedFilename()).toBe(name);
});

test('a hire shows in the open thread, whose escrow bar opens the contract', async ({
  openApp,
  t,
}) => {
  const { employer, freelancer, proposal, chatPath } = await createChat();
  const page = await openApp(freelancer, chatPath);
  await getText(page, t('chat.roles.employer')).waitFor();

  const contract = await hireFreelancer(employer, proposal);

  await expect(getText(page, 'مُوّلت مرحلة')).toBeVisible();
  await getText(page, t('chat.thread.inEscrow', { amount: formatMoney('300.00', 'SAR') })).click();
  await expect(page).toHaveURL(`/contracts/${contract.id}`);
});

test("the other side's submission shows on an open contract without a refresh", async ({
  openApp,
  t,
}) => {
  const { employer, freelancer, proposal } = await createChat();
  const { id, milestones } = await hireFreelancer(employer, proposal);
  const page = await openApp(employer, `/contracts/${id}`);
  await getText(page, t('contracts.timeline.title')).waitFor();

  await submitMilestone(freelancer, milestones[0]?.id ?? '');

  await expect(getButton(page, t('contracts.actions.approve'))).toBeVisible();
});

test('scrolling back loads history beyond the first page', async ({ openApp, t }) => {
  const { employer, freelancer, chatId, chatPath } = await createChat();
  const texts = createNumberedTexts(55);
  const sender = await openApp(employer, chatPath);
  for (const text of texts) await sendMessage(sender, t, text);
  await expect.poll(() => getStoredTexts(employer, chatId)).toEqual(texts);
  const reader = await openApp(freelancer, chatPath);
  await getText(reader, 'رسالة رقم 55.').waitFor();

  await expect(async () => {
    await reader
      .getByTestId('message-list')
      .evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getText(reader, 'رسالة رقم 1.')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('a queued message is sent after the access token has expired', async ({
  openApp,
  advanceClock,
  t,
}) => {
  const { employer, chatPath } = await createChat();
  const page = await openApp(employer, chatPath);
  await getText(page, t('chat.thread.emptyTitle')).waitFor();
  await page.context().setOffline(true);
  await sendMessage(page, t, TEXT);

  await advanceClock(HOUR);
  await page.context().setOffline(false);

  await expect(getStatusMark(page, TEXT, t('chat.status.sent'))).toBeVisible();
});

test('a message that stays unread sends a push', async ({ openApp, advanceClock, t }) => {
  const { employer, freelancer, chatPath } = await createChat();
  const body = { token: `token-${freelancer.id}`, platform: 'android' } as const;
  await unwrapReply(freelancer.api.POST('/devices', { body }));
  const page = await openApp(employer, chatPath);
  await sendMessage(page, t, TEXT);
  await getStatusMark(page, TEXT, t('chat.status.sent')).waitFor();

  await advanceClock(MINUTE);

  await expect
    .poll(() => getSentMessages('push', freelancer.email))
    .toMatchObject([{ body: expect.stringContaining(TEXT) }]);
});

test("a non-member's link to a thread shows the not-found state", async ({ openApp, t }) => {
  const { chatPath } = await createChat();

  const page = await openApp(await registerUser('freelancer'), chatPath);

  await expect(getText(page, t('common.states.notFoundTitle'))).toBeVisible();
});

test('killing the server mid-conversation loses, repeats and reorders nothing', async ({
  openApp,
  t,
}) => {
  const { employer, freelancer, chatId, chatPath } = await createChat();
  const texts = createNumberedTexts(12);
  const sender = await openApp(employer, chatPath);
  const recipient = await openApp(freelancer, chatPath);
  let killServer = await startSecondServer();
  try {
    for (const page of [sender, recipient]) {
      await page.evaluate((url) => localStorage.setItem('dev.apiUrl', url), SECOND_API_URL);
      await page.reload();
      await getText(page, t('chat.thread.emptyTitle')).waitFor();
    }
    // The queue drains as one burst, so the server dies with messages in flight.
    await sender.context().setOffline(true);
    for (const text of texts.slice(0, 10)) await sendMessage(sender, t, text);
    const firstKill = new Promise((resolve) =>
      sender.on('websocket', (socket) =>
        socket.on('framesent', ({ payload }) => {
          if (payload.includes('رسالة رقم 3.')) resolve(killServer());
        }),
      ),
    );
    await sender.context().setOffline(false);
    await firstKill;
    sender.removeAllListeners('websocket');
    for (const text of texts.slice(10)) await sendMessage(sender, t, text);

    killServer = await startSecondServer();

    await expect.poll(() => getStoredTexts(employer, chatId), { timeout: 45_000 }).toEqual(texts);
    const expectedBubbles = [...texts].reverse().map((text) => new RegExp(`^${text}`));
    await expect(getBubbles(recipient)).toHaveText(expectedBubbles, { timeout: 45_000 });
    await expect(getBubbles(sender)).toHaveText(expectedBubbles);
  } finally {
    await killServer();
  }
});
