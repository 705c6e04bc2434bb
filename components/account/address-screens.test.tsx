import { fireEvent, screen } from '@testing-library/react-native';

import { getSessionUser } from '@/api/session';
import { EmailScreen } from '@/components/account/address-screens';
import { apiServer, http } from '@/dev/testing/api-server';
import { createSentCodeResponse } from '@/dev/testing/auth-responses';
import { pressButton } from '@/dev/testing/controls';
import { renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

const NEW_EMAIL = 'new@example.com';

async function requestEmailCode() {
  apiServer.use(http.post('/me/email/request', () => createSentCodeResponse(NEW_EMAIL)));
  renderScreen(<EmailScreen />);
  fireEvent.changeText(screen.getByLabelText(i18n.t('account.email.label')), 'New@Example.com');
  await pressButton(i18n.t('common.actions.continue'));
  fireEvent.changeText(await screen.findByLabelText(i18n.t('auth.fields.password')), 'secret');
  await pressButton(i18n.t('auth.code.submit'));
  return screen.findByLabelText(i18n.t('auth.fields.code'));
}

it('saves the address that received the code', async () => {
  apiServer.use(
    http.post('/me/email/verify', async ({ request, response }) =>
      response(200).json(createUser({ email: (await request.json()).email })),
    ),
  );

  fireEvent.changeText(await requestEmailCode(), '123456');

  await screen.findByText(i18n.t('account.email.saved'));
  expect(getSessionUser()?.email).toBe(NEW_EMAIL);
});

it('returns from the code to the address field', async () => {
  await requestEmailCode();

  await pressButton(i18n.t('account.email.useAnother'));

  expect(await screen.findByLabelText(i18n.t('account.email.label'))).toBeVisible();
});
