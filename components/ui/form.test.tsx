import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { object } from 'yup';

import { ApiError, createErrorDetail, createTransportError } from '@/api/errors';
import { Form, SubmitButton } from '@/components/ui/form';
import { FormTextField } from '@/components/ui/form-fields';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import { createAmountRule } from '@/i18n/validation';

jest.mock('expo-haptics');

function renderAmountForm(onSubmit = jest.fn()) {
  renderScreen(
    <Form
      initialValues={{ amount: '' }}
      validationSchema={object({ amount: createAmountRule() })}
      onSubmit={onSubmit}
    >
      <FormTextField name="amount" label="المبلغ" kind="amount" />
      <SubmitButton label="إرسال" />
    </Form>,
  );
}

function submitAmount(amount: string) {
  fireEvent.changeText(screen.getByLabelText('المبلغ'), amount);
  fireEvent.press(screen.getByRole('button', { name: 'إرسال' }));
}

it('names the cause of an ambiguous amount', async () => {
  renderAmountForm();

  submitAmount('1.500');

  expect(await screen.findByText(i18n.t('common.errors.ambiguous_amount'))).toBeOnTheScreen();
});

it("shows the server's error for a field", async () => {
  const detail = { ...createErrorDetail('max_value'), attr: 'amount' };
  renderAmountForm(jest.fn().mockRejectedValue(new ApiError(400, [detail])));

  submitAmount('300');

  expect(await screen.findByText(i18n.t('common.errors.max_value'))).toBeOnTheScreen();
});

it('keeps the values when the request times out', async () => {
  renderAmountForm(jest.fn().mockRejectedValue(createTransportError('request_timeout')));

  submitAmount('٣٠٠');

  await screen.findByText(i18n.t('common.errors.request_timeout'));
  expect(screen.getByLabelText('المبلغ')).toHaveDisplayValue('٣٠٠');
});

it('gives error haptic feedback when the request fails', async () => {
  jest.mocked(notificationAsync).mockClear();
  renderAmountForm(jest.fn().mockRejectedValue(createTransportError('request_timeout')));

  submitAmount('300');

  await screen.findByText(i18n.t('common.errors.request_timeout'));
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Error);
});

it("drops a request's error once a field is invalid", async () => {
  renderAmountForm(jest.fn().mockRejectedValue(createTransportError('request_timeout')));
  submitAmount('300');
  await screen.findByText(i18n.t('common.errors.request_timeout'));

  submitAmount('1.500');

  await screen.findByText(i18n.t('common.errors.ambiguous_amount'));
  expect(screen.queryByText(i18n.t('common.errors.request_timeout'))).toBeNull();
});

it('disables submitting offline and says why', () => {
  onlineManager.setOnline(false);

  renderAmountForm();

  expect(screen.getByRole('button', { name: 'إرسال' })).toBeDisabled();
  expect(screen.getByText(i18n.t('common.states.offlineAction'))).toBeOnTheScreen();
});
