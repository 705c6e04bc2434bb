import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router, Slot } from 'expo-router';
import { HttpResponse } from 'msw';

import { getSessionUser } from '@/api/session';
import { RoleScreen } from '@/components/onboarding/role-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

function renderAboveHome(user = createUser()) {
  renderScreen(<></>, {
    user,
    routes: {
      role: RoleScreen,
      'verify-email': () => null,
      '(tabs)/_layout': Slot,
      '(tabs)/jobs': () => null,
    },
  });
  act(() => router.push('/role'));
}

function getEmployerChoice() {
  return screen.getByRole('radio', { name: new RegExp(i18n.t('onboarding.role.employer')) });
}

async function chooseEmployer() {
  await userEvent.press(getEmployerChoice());
  await userEvent.press(screen.getByRole('button', { name: i18n.t('common.actions.continue') }));
}

it('blocks the back navigation', () => {
  renderAboveHome();

  act(() => router.back());

  expect(getCurrentHref()).toBe('/role');
});

it('preselects employer for a guest who came from a freelancer profile', () => {
  renderScreen(<></>, { routes: { role: RoleScreen, 'freelancers/[id]/index': () => null } });
  act(() => router.push('/freelancers/7'));

  act(() => router.push('/role'));

  expect(getEmployerChoice()).toBeChecked();
});

it('saves the role and closes', async () => {
  apiServer.use(
    http.patch('/me', async ({ request }) => HttpResponse.json(createUser(await request.json()))),
  );
  renderAboveHome();

  await chooseEmployer();

  await waitFor(() => expect(getCurrentHref()).not.toBe('/role'));
  expect(getSessionUser()?.active_role).toBe('employer');
});

it('continues to the verification of an unverified email', async () => {
  const user = createUser({ has_unverified_email: true });
  apiServer.use(http.patch('/me', () => HttpResponse.json(user)));
  renderAboveHome(user);

  await chooseEmployer();

  await waitFor(() => expect(getCurrentHref()).toBe('/verify-email?step=onboarding'));
});

it('keeps the choice when saving fails', async () => {
  apiServer.use(http.patch('/me', () => createErrorResponse(500, 'error')));
  renderAboveHome();

  await chooseEmployer();

  await screen.findByText(i18n.t('common.errors.error'));
  expect(getEmployerChoice()).toBeChecked();
});
