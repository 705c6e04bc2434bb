import { getText } from '@/e2e/support/controls';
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
