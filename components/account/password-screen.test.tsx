import { screen, userEvent } from '@testing-library/react-native';

import { PasswordScreen } from '@/components/account/password-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { renderScreen } from '@/dev/testing/render';

async function submitRefusedChange(attr: string, code: string) {
  apiServer.use(http.post('/me/password', () => createErrorResponse(400, code, { attr })));
  renderScreen(<PasswordScreen />);
  await userEvent.paste(screen.getByLabelText('كلمة المرور الجديدة'), 'password123');
  await userEvent.press(screen.getByRole('button', { name: 'حفظ كلمة المرور' }));
  await userEvent.paste(await screen.findByLabelText('كلمة المرور'), 'secret-2027');
  await userEvent.press(screen.getByRole('button', { name: 'تأكيد' }));
}

it('keeps the sheet open when the current password is wrong', async () => {
  await submitRefusedChange('password', 'wrong_password');

  expect(await screen.findByText('كلمة المرور غير صحيحة.')).toBeVisible();
  expect(screen.getByText('أكّد أنك صاحب الحساب')).toBeVisible();
});

it('returns to the form when the new password is refused', async () => {
  await submitRefusedChange('new_password', 'password_too_common');

  expect(await screen.findByText(/شائعة وسهلة التخمين/)).toBeVisible();
  expect(screen.queryByText('أكّد أنك صاحب الحساب')).toBeNull();
});
