import { fireEvent, screen } from '@testing-library/react-native';

import { VerifiedEmailGate } from '@/components/account/verified-email-gate';
import { Text } from '@/components/ui/text';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { createSentCodeResponse } from '@/dev/testing/auth-responses';
import { pressButton } from '@/dev/testing/controls';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

const CONTENT = 'guarded content';

function renderGate(user = createUser({ has_unverified_email: true })) {
  apiServer.use(
    http.post('/me/email-verification/request', () => createSentCodeResponse('salma@example.com')),
  );
  renderScreen(
    <VerifiedEmailGate reason="identity">
      <Text>{CONTENT}</Text>
    </VerifiedEmailGate>,
    { user },
  );
}

async function submitCode() {
  await pressButton(i18n.t('auth.code.send'));
  fireEvent.changeText(await screen.findByLabelText(i18n.t('auth.fields.code')), '123456');
}

it.each([
  ['a verified email', createUser()],
  ['no email', createUser({ email: null })],
  ['a stored session without the field', createUser({ has_unverified_email: undefined })],
])('shows the content to a user with %s', (_, user) => {
  renderGate(user);

  expect(screen.getByText(CONTENT)).toBeVisible();
});

it('hides the content while the email is unverified', () => {
  renderGate();

  expect(screen.queryByText(CONTENT)).toBeNull();
});

it('shows the content after the correct code', async () => {
  apiServer.use(
    http.post('/me/email-verification/verify', ({ response }) => response(200).json(createUser())),
  );
  renderGate();

  await submitCode();

  expect(await screen.findByText(CONTENT)).toBeVisible();
});

it('shows the error of an expired code', async () => {
  apiServer.use(
    http.post('/me/email-verification/verify', () =>
      createErrorResponse(400, 'code_expired', { attr: 'code' }),
    ),
  );
  renderGate();

  await submitCode();

  expect(await screen.findByText(i18n.t('auth.errors.code_expired'))).toBeVisible();
});

it('opens the email change for a mistyped address', async () => {
  renderGate();

  await pressButton(i18n.t('account.email.useAnother'));

  expect(getCurrentHref()).toBe('/settings/email');
});
