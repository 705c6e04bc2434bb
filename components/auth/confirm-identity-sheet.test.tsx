import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ConfirmIdentitySheet } from '@/components/auth/confirm-identity-sheet';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { createSentCodeResponse } from '@/dev/testing/auth-responses';
import { renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';

const PHONE = '+966501234567';
const PHONE_USER = createUser({ email: null, phone: PHONE, has_password: false });

function renderSheet(user = createUser()) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  renderScreen(<ConfirmIdentitySheet isOpen {...handlers} />, { user });
  return handlers;
}

it('confirms by password and closes', async () => {
  const { onConfirm, onClose } = renderSheet();

  await userEvent.paste(screen.getByLabelText('كلمة المرور'), 'secret-2027');
  await userEvent.press(screen.getByRole('button', { name: 'تأكيد' }));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onConfirm).toHaveBeenCalledWith({ password: 'secret-2027' });
});

it('confirms by code for an account without a password', async () => {
  apiServer.use(http.post('/me/confirmation-code', () => createSentCodeResponse(PHONE)));
  const { onConfirm } = renderSheet(PHONE_USER);

  await userEvent.press(screen.getByRole('button', { name: 'إرسال الرمز' }));
  await userEvent.paste(await screen.findByLabelText('رمز التحقق'), '123456');

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith({ code: '123456' }));
});

it('says why no code was sent', async () => {
  apiServer.use(http.post('/me/confirmation-code', () => createErrorResponse(429, 'throttled')));
  renderSheet(PHONE_USER);

  await userEvent.press(screen.getByRole('button', { name: 'إرسال الرمز' }));

  expect(await screen.findByText(/محاولات كثيرة/)).toBeVisible();
});
