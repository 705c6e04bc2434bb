import { screen, userEvent } from '@testing-library/react-native';

import { VerificationScreen } from '@/components/verification/verification-screen';
import { apiServer, http } from '@/dev/testing/api-server';
import { renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';
import type { VerificationState } from '@/repositories/verification-repository';

function renderVerification(overrides: Partial<VerificationState> = {}, user = createUser()) {
  const state: VerificationState = {
    status: 'none',
    latest: null,
    requirements: [
      { document_type: 'national_id', sides: ['front', 'back'] },
      { document_type: 'passport', sides: ['front'] },
    ],
    ...overrides,
  };
  apiServer.use(http.get('/verification', ({ response }) => response(200).json(state)));
  renderScreen(<VerificationScreen />, { user });
}

it.each([
  ['national_id', 2],
  ['passport', 1],
] as const)('asks for each missing side of a %s', async (documentType, expectedCount) => {
  renderVerification();

  await userEvent.press(
    await screen.findByText(i18n.t(`verification.documentTypes.${documentType}`)),
  );
  await userEvent.press(screen.getByRole('button', { name: i18n.t('verification.submit') }));

  const errors = await screen.findAllByText(i18n.t('verification.imageRequired'));
  expect(errors).toHaveLength(expectedCount);
});

it('shows the reason of a rejection above a new form', async () => {
  const latest = {
    document_type: 'passport',
    legal_name: 'سلمى عادل محمود',
    rejection_reason: 'الجواز منتهٍ',
    created_at: '2027-01-10T09:00:00Z',
  } as const;

  renderVerification({ status: 'rejected', latest });

  expect(await screen.findByText(latest.rejection_reason)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(latest.legal_name)).toBeOnTheScreen();
});

it.each(['pending', 'verified'] as const)('offers no form while %s', async (status) => {
  renderVerification({ status });

  await screen.findByText(i18n.t(`verification.${status}Title`));

  expect(screen.queryByText(i18n.t('verification.submit'))).toBeNull();
});

it('requires a verified email before the form', () => {
  renderVerification({}, createUser({ has_unverified_email: true, verify_status: 'none' }));

  expect(screen.getByText(i18n.t('account.emailVerification.title'))).toBeOnTheScreen();
});

it.each(['pending', 'verified'] as const)(
  'shows the status %s to a user with an unverified email',
  async (status) => {
    const user = createUser({ has_unverified_email: true, verify_status: status });

    renderVerification({ status }, user);

    expect(await screen.findByText(i18n.t(`verification.${status}Title`))).toBeOnTheScreen();
  },
);
