import { findCase, signInAgent } from '@/e2e/support/agent';
import { getButton, getInput, getText } from '@/e2e/support/controls';
import { attachFiles, createPdf } from '@/e2e/support/files';
import { expect, test } from '@/e2e/support/test';
import { registerUser } from '@/e2e/support/users';

const QUESTION = 'طلبت السحب قبل يومين ولم يصل.';
const ANSWER = 'حوّلنا المبلغ صباح اليوم.';

test('an agent answers a ticket, and a reply reopens it once closed', async ({ openApp, t }) => {
  const user = await registerUser('freelancer');
  const page = await openApp(user, '/account');
  await getButton(page, t('tickets.title')).click();
  await getButton(page, t('tickets.open')).click();
  await getInput(page, t('tickets.subject')).fill('لم يصل السحب');
  await getInput(page, t('tickets.details')).fill(QUESTION);
  await attachFiles(page, t, [createPdf('كشف الحساب.pdf')]);
  const attachmentName = t('files.open', { name: 'كشف الحساب.pdf' });
  await expect(getButton(page, attachmentName)).toBeVisible();
  await getButton(page, t('tickets.send')).click();
  await expect(getText(page, t('tickets.statusNotes.open'))).toBeVisible();

  const agent = await signInAgent();
  const agentCase = await findCase(agent, 'ticket', user);
  const agentPage = await openApp(agent, `/agent/cases/${agentCase.id}`);
  await getButton(agentPage, t('agent.claim')).click();
  await expect(getText(agentPage, QUESTION)).toBeVisible();
  await expect(getButton(agentPage, attachmentName)).toBeVisible();
  await getInput(agentPage, t('tickets.reply')).fill(ANSWER);
  await getButton(agentPage, t('tickets.sendReply')).click();
  await expect(getText(page, ANSWER)).toBeVisible();
  await expect(agentPage).toHaveURL('/queues');

  await getButton(page, t('tickets.close')).click();
  await expect(getText(page, t('tickets.statusNotes.closed'))).toBeVisible();
  await getInput(page, t('tickets.reply')).fill('وصل ناقصًا.');
  await getButton(page, t('tickets.sendReply')).click();
  await expect(getText(page, t('tickets.statusNotes.open'))).toBeVisible();
});
