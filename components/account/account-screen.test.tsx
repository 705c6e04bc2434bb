import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, within } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { getSessionUser } from '@/api/session';
import { AccountScreen } from '@/components/account/account-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

async function confirmAction(title: string) {
  await userEvent.press(screen.getByRole('button', { name: title }));
  const sheet = screen.UNSAFE_getByProps({ role: 'dialog' });
  await userEvent.press(within(sheet).getByRole('button', { name: title }));
}

it('offers a guest sign-in and the language', () => {
  renderScreen(<AccountScreen />, { user: null });

  expect(screen.getByRole('button', { name: 'تسجيل الدخول' })).toBeVisible();
  expect(screen.getByText('اللغة')).toBeVisible();
});

it('tells a suspended user the reason', () => {
  const suspension = { reason: 'طلب الدفع خارج المنصة', suspended_at: '2027-01-05T09:00:00Z' };

  renderScreen(<AccountScreen />, { user: createUser({ suspension }) });

  expect(screen.getByText('السبب: طلب الدفع خارج المنصة')).toBeVisible();
});

it('gives an agent no role switch', () => {
  renderScreen(<AccountScreen />, { user: createUser({ is_agent: true }) });

  expect(screen.queryByRole('tab', { name: 'صاحب مشروع' })).toBeNull();
});

it.each([
  'wallet.title',
  'profiles.own.title',
  'tickets.title',
  'moderation.blocked.title',
] as const)('hides %s from an agent', (title) => {
  renderScreen(<AccountScreen />, { user: createUser({ is_agent: true }) });

  expect(screen.queryByText(i18n.t(title))).toBeNull();
});

it('offers an employer the payout methods', () => {
  renderScreen(<AccountScreen />, { user: createUser({ active_role: 'employer' }) });

  expect(screen.getByText(i18n.t('payoutMethods.title'))).toBeVisible();
});

it('offers no password to an account without an email', () => {
  renderScreen(<AccountScreen />, { user: createUser({ email: null, has_password: false }) });

  expect(screen.queryByText('كلمة المرور')).toBeNull();
});

it('opens the verification from the mark of an unverified email', async () => {
  renderScreen(<AccountScreen />, { user: createUser({ has_unverified_email: true }) });

  await userEvent.press(screen.getByText(i18n.t('account.emailVerification.unverified')));

  expect(getCurrentHref()).toBe('/verify-email');
});

it('switches the role', async () => {
  apiServer.use(
    http.patch('/me', async ({ request }) => HttpResponse.json(createUser(await request.json()))),
  );
  renderScreen(<AccountScreen />);

  await userEvent.press(screen.getByRole('tab', { name: 'صاحب مشروع' }));

  await screen.findByText('أنت الآن في وضع صاحب المشروع.');
  expect(getSessionUser()?.active_role).toBe('employer');
});

it('shows the previous role when the switch fails', async () => {
  apiServer.use(http.patch('/me', () => createErrorResponse(500, 'error')));
  renderScreen(<AccountScreen />);

  await userEvent.press(screen.getByRole('tab', { name: 'صاحب مشروع' }));

  await screen.findByText(/حدث خطأ من جهتنا/);
  expect(await screen.findByRole('tab', { name: 'مستقل', selected: true })).toBeVisible();
});

it('signs out offline', async () => {
  apiServer.use(http.post('/auth/logout', () => HttpResponse.error()));
  onlineManager.setOnline(false);
  renderScreen(<AccountScreen />);

  await confirmAction('تسجيل الخروج');

  expect(await screen.findByText('ابدأ مع ميثاق')).toBeVisible();
});

it('stays signed in when signing out everywhere fails', async () => {
  apiServer.use(http.post('/auth/logout-all', () => createErrorResponse(500, 'error')));
  renderScreen(<AccountScreen />);

  await confirmAction('الخروج من كل الأجهزة');

  await screen.findByText(/حدث خطأ من جهتنا/);
  expect(getSessionUser()).not.toBeNull();
});
