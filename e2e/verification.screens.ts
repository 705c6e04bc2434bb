import { signInAgent } from '@/e2e/support/agent';
import { getButton, getText } from '@/e2e/support/controls';
import { captureDataStates } from '@/e2e/support/states';
import { expect, test } from '@/e2e/support/test';
import { signInUser } from '@/e2e/support/users';

const STATES = [
  { name: 'form', handle: 'zainab', text: 'verification.intro' },
  { name: 'pending', handle: 'youssef', text: 'verification.pendingTitle' },
  { name: 'rejected', handle: 'karim', text: 'verification.rejectedTitle' },
  { name: 'verified', handle: 'freelancer', text: 'verification.verifiedTitle' },
] as const;

for (const { name, handle, text } of STATES) {
  test(`verification ${name}`, async ({ openApp, capture, t }) => {
    const page = await openApp(await signInUser(`${handle}@mithaq.test`), '/settings/verification');
    await expect(getText(page, t(text))).toBeVisible();
    await capture(page, `verification-${name}`);
    if (name === 'form') await captureDataStates(page, capture, 'verification');
  });
}

const CASES = [
  { queue: 'verification', requester: 'يوسف الجندي' },
  { queue: 'payout_method', requester: 'هبة مصطفى' },
] as const;

for (const { queue, requester } of CASES) {
  test(`agent case ${queue}`, async ({ openApp, capture, t }) => {
    const page = await openApp(await signInAgent(), '/queues');
    await page.getByRole('checkbox', { name: t(`agent.queues.${queue}`) }).click();
    await capture(page, `agent-${queue}-queue`);
    await page.getByRole('button', { name: requester }).click();
    await capture(page, `agent-${queue}-unclaimed`);
    await getButton(page, t('agent.claim')).click();
    await expect(getButton(page, t('agent.submitDecision'))).toBeVisible();
    await capture(page, `agent-${queue}-claimed`);
    await page.getByRole('radio', { name: t('agent.outcomes.rejected') }).click();
    await getButton(page, t('agent.unclaim')).scrollIntoViewIfNeeded();
    await capture(page, `agent-${queue}-decision`);

    await getButton(page, t('agent.unclaim')).click();
    await getButton(page, t('agent.confirmUnclaim')).click();
    await expect(getButton(page, t('agent.claim'))).toBeVisible();
  });
}
