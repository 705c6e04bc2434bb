import { getText } from '@/e2e/support/controls';
import { captureDataStates } from '@/e2e/support/states';
import { test } from '@/e2e/support/test';
import { registerUser, signInUser } from '@/e2e/support/users';

for (const role of ['freelancer', 'employer'] as const) {
  test(`home of an active ${role}`, async ({ openApp, capture, t }) => {
    const page = await openApp(await signInUser(`${role}@mithaq.test`));
    await getText(page, t('home.waiting.title')).waitFor();
    await capture(page, `home-${role}`);

    const lastLabel = t(role === 'employer' ? 'home.postJob' : 'home.earnings.title');
    await getText(page, lastLabel).evaluate((element) => element.scrollIntoView());
    await capture(page, `home-${role}-end`);
    await captureDataStates(page, capture, `home-${role}`);
  });

  test(`home of a new ${role}`, async ({ openApp, capture, t }) => {
    const page = await openApp(await registerUser(role));
    await getText(page, t('home.start.stepsTitle')).waitFor();
    await capture(page, `home-${role}-new`);
  });
}
