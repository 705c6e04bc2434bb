import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { CodeForm } from '@/components/auth/code-form';
import { renderScreen } from '@/dev/testing/render';

function renderCodeForm({ resendAfterSeconds = 60, onSubmit = jest.fn() } = {}) {
  const address = '+966501234567';
  const onResend = async () => ({ address, resend_after_seconds: 60 });
  const sentCode = { address, resend_after_seconds: resendAfterSeconds };
  renderScreen(<CodeForm sentCode={sentCode} onResend={onResend} onSubmit={onSubmit} />);
  return { onSubmit, input: screen.getByLabelText('رمز التحقق') };
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

it.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '123 456', 'رمز الدخول إلى ميثاق: 123456'])(
  'submits the pasted text "%s" as its six digits',
  async (text) => {
    const { onSubmit, input } = renderCodeForm();

    await userEvent.paste(input, text);

    await waitFor(() => expect(onSubmit.mock.calls).toEqual([['123456']]));
  },
);

it('starts a new code when a digit follows a complete one', async () => {
  const { input } = renderCodeForm({
    onSubmit: jest.fn().mockRejectedValue(new ApiError(400, [])),
  });
  await userEvent.paste(input, '123456');
  await screen.findByText(/حدث خطأ/);

  await userEvent.type(input, '7');

  expect(input).toHaveDisplayValue('7');
});

it('refuses an incomplete code', async () => {
  const { input } = renderCodeForm();

  await userEvent.paste(input, '123');
  await userEvent.press(screen.getByRole('button', { name: 'تأكيد' }));

  expect(await screen.findByText('أدخل الأرقام الستة كاملة.')).toBeVisible();
});

it('shows the remaining attempts after a wrong code', async () => {
  const detail = { code: 'wrong_code', detail: '', attr: 'code', params: { remaining_count: 3 } };
  const onSubmit = jest.fn().mockRejectedValue(new ApiError(400, [detail]));
  const { input } = renderCodeForm({ onSubmit });

  await userEvent.paste(input, '123456');

  expect(await screen.findByText(/المحاولات المتبقية: 3/)).toBeVisible();
});

it('counts the time that passed while the app was in the background', async () => {
  renderCodeForm();

  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 60_000);

  expect(await screen.findByRole('button', { name: 'إعادة إرسال الرمز' })).toBeVisible();
});

it('empties the code and counts down again after a resend', async () => {
  const { input } = renderCodeForm({ resendAfterSeconds: 0 });
  await userEvent.paste(input, '123');

  await userEvent.press(screen.getByRole('button', { name: 'إعادة إرسال الرمز' }));

  expect(await screen.findByText(/إعادة الإرسال بعد/)).toBeVisible();
  expect(input).toHaveDisplayValue('');
});
