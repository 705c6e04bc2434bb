import { createPhoneNumber, enterCode, waitForCode } from '@/e2e/support/accounts';
import { getButton, getInput, getText } from '@/e2e/support/controls';
import { test } from '@/e2e/support/test';
import { registerUnverifiedUser, registerUser, signInUser } from '@/e2e/support/users';

test('welcome and sign-in', async ({ openApp, capture, t }) => {
  const page = await openApp(null, '/welcome');
  await getButton(page, t('onboarding.start')).waitFor();
  await capture(page, 'accounts-welcome');

  await getButton(page, t('onboarding.start')).click();
  await getInput(page, t('auth.fields.email')).fill('salma@example.com');
  await capture(page, 'accounts-sign-in');

  await getInput(page, t('auth.fields.password')).fill('wrong-password');
  await getButton(page, t('auth.signIn.submit')).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'accounts-sign-in-error');

  await page.context().setOffline(true);
  await capture(page, 'accounts-sign-in-offline');
  await page.context().setOffline(false);

  await getButton(page, t('auth.signIn.forgotPassword')).click();
  await capture(page, 'accounts-reset-email');

  await getInput(page, t('auth.fields.email')).fill((await registerUser('freelancer')).email);
  await getButton(page, t('auth.code.send')).click();
  await enterCode(page, '482');
  await capture(page, 'accounts-reset-code');
});

test('registration', async ({ openApp, capture, t }) => {
  const phone = createPhoneNumber();
  const page = await openApp(null, '/account');
  await getText(page, t('account.guest.title')).waitFor();
  await capture(page, 'accounts-guest');

  await getButton(page, t('auth.signIn.register')).click();
  await capture(page, 'accounts-register');

  await page.getByRole('tab', { name: t('auth.methods.phone') }).click();
  await getInput(page, t('auth.fields.phone')).fill(phone.local);
  await capture(page, 'accounts-phone');

  await getButton(page, t('auth.code.send')).click();
  const code = await waitForCode('sms', phone.international);
  await enterCode(page, code === '123456' ? '654321' : '123456');
  await page.getByRole('alert').first().waitFor();
  await capture(page, 'accounts-code-error');

  await enterCode(page, code);
  await getText(page, t('auth.register.detailsTitle')).waitFor();
  await getInput(page, t('auth.fields.name')).fill('عمر الغامدي');
  await page.getByRole('checkbox').click();
  await capture(page, 'accounts-phone-registration');

  await getButton(page, t('auth.register.submit')).click();
  await getText(page, t('onboarding.role.title')).waitFor();
  await capture(page, 'accounts-role');
});

test('email verification', async ({ openApp, capture, t }) => {
  const page = await openApp(await registerUnverifiedUser('freelancer'), '/role');
  await getButton(page, t('common.actions.continue')).click();
  await enterCode(page, '482');
  await capture(page, 'accounts-verify-email');

  await getButton(page, t('onboarding.skip')).click();
  await getText(page, t('account.emailVerification.prompt')).waitFor();
  await capture(page, 'accounts-unverified-home');

  await page.goto('/account');
  await getText(page, t('account.emailVerification.unverified')).scrollIntoViewIfNeeded();
  await capture(page, 'accounts-unverified-mark');

  await page.goto('/wallet/payout-methods/new');
  await getButton(page, t('auth.code.send')).waitFor();
  await capture(page, 'accounts-verify-email-gate');
});

test('account', async ({ openApp, capture, t }) => {
  const page = await openApp(await signInUser('freelancer@mithaq.test'), '/account');
  await getText(page, t('account.sections.security')).waitFor();
  await getButton(page, t('account.signOut.everywhereTitle')).click();
  await capture(page, 'accounts-sign-out');

  await page.goto('/account');
  await page.getByRole('button', { name: t('account.language.title') }).click();
  await capture(page, 'accounts-language');

  for (const name of ['details', 'email', 'phone', 'password'] as const) {
    await page.goto(`/settings/${name}`);
    await getText(page, t(`account.${name}.title`)).waitFor();
    await capture(page, `accounts-settings-${name}`);
  }

  await getInput(page, t('auth.fields.newPassword')).fill('new-secret-2027');
  await getButton(page, t('auth.reset.submit')).click();
  await capture(page, 'accounts-confirm-identity');
});
