import { screen, userEvent } from '@testing-library/react-native';

import { RegisterScreen } from '@/components/auth/register-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { renderScreen } from '@/dev/testing/render';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'EG' }] }));

async function submitRegistration({ acceptsTerms = true } = {}) {
  renderScreen(<RegisterScreen />, { user: null });
  await userEvent.paste(screen.getByLabelText('الاسم الكامل'), 'سلمى عادل');
  await userEvent.paste(screen.getByLabelText('البريد الإلكتروني'), 'salma@example.com');
  await userEvent.paste(screen.getByLabelText('كلمة المرور'), 'password123');
  if (acceptsTerms) await userEvent.press(screen.getByRole('checkbox'));
  await userEvent.press(screen.getByRole('button', { name: 'إنشاء الحساب' }));
}

it('preselects the phone’s region', () => {
  renderScreen(<RegisterScreen />, { user: null });

  expect(screen.getByRole('button', { name: 'الدولة: مصر' })).toBeVisible();
});

it('requires acceptance of the terms', async () => {
  await submitRegistration({ acceptsTerms: false });

  expect(await screen.findByText('وافق على الشروط لإنشاء الحساب.')).toBeVisible();
});

it.each([
  ['email', 'email_taken', /مسجّل في حساب آخر/],
  ['password', 'password_too_common', /شائعة وسهلة التخمين/],
])('shows the server’s refusal of %s', async (attr, code, expected) => {
  apiServer.use(http.post('/auth/register', () => createErrorResponse(400, code, { attr })));

  await submitRegistration();

  expect(await screen.findByText(expected)).toBeVisible();
});
