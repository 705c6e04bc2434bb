import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { SignInScreen } from '@/components/auth/sign-in-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { createSentCodeResponse, createSessionResponse } from '@/dev/testing/auth-responses';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';

async function submitCredentials(email = 'salma@example.com') {
  renderScreen(<SignInScreen />, { user: null });
  await userEvent.paste(screen.getByLabelText('البريد الإلكتروني'), email);
  await userEvent.paste(screen.getByLabelText('كلمة المرور'), 'secret-2027');
  await userEvent.press(screen.getByRole('button', { name: 'تسجيل الدخول' }));
}

async function submitPhoneNumber() {
  renderScreen(<SignInScreen />, { user: null });
  await userEvent.press(screen.getByRole('tab', { name: 'رقم الجوال' }));
  await userEvent.paste(screen.getByLabelText('رقم الجوال'), '٠٥٠١٢٣٤٥٦٧');
  await userEvent.press(screen.getByRole('button', { name: 'إرسال الرمز' }));
}

it('keeps the tokens in the secret storage', async () => {
  apiServer.use(http.post('/auth/login', () => createSessionResponse()));

  await submitCredentials();

  await waitFor(async () =>
    expect(await getAdapters().secretStorage.getItem('session.tokens')).toContain('refresh'),
  );
});

it('keeps the form when the credentials are refused', async () => {
  apiServer.use(http.post('/auth/login', () => createErrorResponse(400, 'invalid_credentials')));

  await submitCredentials();

  expect(await screen.findByText('البريد أو كلمة المرور غير صحيحة.')).toBeVisible();
  expect(screen.getByLabelText('البريد الإلكتروني')).toHaveDisplayValue('salma@example.com');
});

it.each([
  [40, 'بعد دقيقة.'],
  [530, 'بعد 9 دقائق.'],
  [7000, 'بعد ساعتين.'],
])('says how long a throttle of %i seconds lasts', async (seconds, expected) => {
  apiServer.use(
    http.post('/auth/login', () => createErrorResponse(429, 'throttled', { params: { seconds } })),
  );

  await submitCredentials();

  expect(await screen.findByText(expected, { exact: false })).toBeVisible();
});

it('refuses an incomplete email without a request', async () => {
  await submitCredentials('salma@example');

  expect(await screen.findByText(/اكتب البريد كاملًا/)).toBeVisible();
});

it('disables signing in offline', () => {
  onlineManager.setOnline(false);

  renderScreen(<SignInScreen />, { user: null });

  expect(screen.getByRole('button', { name: 'تسجيل الدخول' })).toBeDisabled();
});

it('opens the code screen with the normalized number', async () => {
  apiServer.use(http.post('/auth/otp/request', () => createSentCodeResponse('+966501234567')));

  await submitPhoneNumber();

  await waitFor(() => expect(getCurrentHref()).toContain('/phone-code?phone=%2B966501234567'));
});

it('shows a refused number under its field', async () => {
  apiServer.use(
    http.post('/auth/otp/request', () =>
      createErrorResponse(400, 'invalid_phone', { attr: 'phone' }),
    ),
  );

  await submitPhoneNumber();

  expect(await screen.findByText(/رقم الجوال غير صحيح/)).toBeVisible();
});
