import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ConfirmIdentitySheet } from '@/components/auth/confirm-identity-sheet';
import { NewPayoutMethodScreen } from '@/components/wallet/new-payout-method-screen';
import { PayoutMethodsScreen } from '@/components/wallet/payout-methods-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { renderScreen } from '@/dev/testing/render';
import { createPayoutMethod } from '@/dev/testing/wallet';
import { i18n } from '@/i18n';

function renderMethod(method = createPayoutMethod()) {
  apiServer.use(http.get('/payout-methods', ({ response }) => response(200).json([method])));
  renderScreen(<PayoutMethodsScreen />);
}

it('shows why a method was rejected', async () => {
  renderMethod(createPayoutMethod({ status: 'rejected', rejection_reason: 'الاسم مختلف' }));

  expect(await screen.findByText('الاسم مختلف')).toBeOnTheScreen();
});

it('explains why a method in use cannot be removed', async () => {
  apiServer.use(
    http.delete('/payout-methods/{method_id}', () =>
      createErrorResponse(409, 'payout_method_in_use'),
    ),
  );
  renderMethod();

  fireEvent.press(await screen.findByRole('button', { name: /إزالة/ }));
  fireEvent.press(await screen.findByRole('button', { name: i18n.t('payoutMethods.remove') }));

  const message = i18n.t('payoutMethods.errors.payout_method_in_use');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('reports a mistyped IBAN before asking for the password', async () => {
  apiServer.use(
    http.get('/payout-methods/ewallets', ({ response }) => response(200).json([])),
    http.post('/payout-methods/check', () =>
      createErrorResponse(400, 'iban_checksum', { attr: 'number' }),
    ),
  );
  renderScreen(<NewPayoutMethodScreen />);

  const input = await screen.findByLabelText(i18n.t('payoutMethods.numbers.iban'));
  fireEvent.changeText(input, 'SA0380000000608010167518');
  fireEvent.press(screen.getByRole('button', { name: i18n.t('payoutMethods.submit') }));

  expect(await screen.findByText(i18n.t('payoutMethods.errors.iban_checksum'))).toBeOnTheScreen();
  expect(screen.queryByText(i18n.t('auth.identity.title'))).toBeNull();
});

it.each(['SA0380000000608010167519', 'IBAN: SA٠٣-8000 0000608010167519 '])(
  'groups the IBAN "%s" by four',
  async (text) => {
    apiServer.use(http.get('/payout-methods/ewallets', ({ response }) => response(200).json([])));
    renderScreen(<NewPayoutMethodScreen />);
    const input = await screen.findByLabelText(i18n.t('payoutMethods.numbers.iban'));

    fireEvent.changeText(input, text);

    await waitFor(() => expect(input).toHaveDisplayValue('SA03 8000 0000 6080 1016 7519'));
  },
);

it('keeps a separate number for each kind of method', async () => {
  apiServer.use(http.get('/payout-methods/ewallets', ({ response }) => response(200).json([])));
  renderScreen(<NewPayoutMethodScreen />);
  const findIbanInput = () => screen.findByLabelText(i18n.t('payoutMethods.numbers.iban'));
  fireEvent.changeText(await findIbanInput(), 'SA03');

  fireEvent.press(screen.getByText(i18n.t('payoutMethods.kinds.ewallet')));
  const mobileInput = await screen.findByLabelText(i18n.t('payoutMethods.numbers.ewallet'));
  expect(mobileInput).toHaveDisplayValue('');

  fireEvent.press(screen.getByText(i18n.t('payoutMethods.kinds.iban')));
  expect(await findIbanInput()).toHaveDisplayValue('SA03');
});

it('asks before discarding a checked account that was not confirmed', async () => {
  apiServer.use(
    http.get('/payout-methods/ewallets', ({ response }) => response(200).json([])),
    http.post('/payout-methods/check', ({ response }) => response(204).empty()),
  );
  renderScreen(<></>, { routes: { 'wallet/payout-methods/new': NewPayoutMethodScreen } });
  act(() => router.push('/wallet/payout-methods/new'));
  const input = await screen.findByLabelText(i18n.t('payoutMethods.numbers.iban'));
  fireEvent.changeText(input, 'SA0380000000608010167519');
  await pressButton(i18n.t('payoutMethods.submit'));
  await screen.findByText(i18n.t('auth.identity.title'));
  act(() => screen.UNSAFE_getByType(ConfirmIdentitySheet).props.onClose());

  act(() => router.back());

  expect(await screen.findByText(i18n.t('common.form.discardTitle'))).toBeOnTheScreen();
});
