import { getButton } from '@/e2e/support/controls';
import { test } from '@/e2e/support/test';
import { signInUser } from '@/e2e/support/users';

for (const mode of ['freelancer', 'employer', 'agent']) {
  test(`the ${mode}'s Account tab`, async ({ openApp, capture, t }) => {
    const page = await openApp(await signInUser(`${mode}@mithaq.test`), '/account');
    const signOutButton = getButton(page, t('account.signOut.title'));
    await signOutButton.waitFor();
    await capture(page, `account-${mode}`);
    await signOutButton.scrollIntoViewIfNeeded();
    await capture(page, `account-${mode}-end`);
  });
}
