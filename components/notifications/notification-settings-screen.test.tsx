import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NotificationSettingsScreen } from '@/components/notifications/notification-settings-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

const SETTINGS = { push: true, email: true, in_app: true };

function findEmailSwitch() {
  return screen.findByLabelText(i18n.t('notifications.settings.names.email'));
}

// toBeChecked does not recognize Android's switch, whose state is in its `on` prop.
async function isEmailOn(): Promise<boolean> {
  const { props } = await findEmailSwitch();
  return props.on ?? props.value;
}

beforeEach(() => {
  apiServer.use(http.get('/notification-settings', ({ response }) => response(200).json(SETTINGS)));
});

it('saves only the channel that changed', async () => {
  const onPatch = jest.fn();
  apiServer.use(
    http.patch('/notification-settings', async ({ request, response }) => {
      onPatch(await request.json());
      return response(200).json({ ...SETTINGS, email: false });
    }),
  );
  renderScreen(<NotificationSettingsScreen />);

  fireEvent(await findEmailSwitch(), 'valueChange', false);

  await waitFor(() => expect(onPatch).toHaveBeenCalledWith({ email: false }));
  expect(await isEmailOn()).toBe(false);
});

it('restores the switch when saving fails', async () => {
  apiServer.use(http.patch('/notification-settings', () => createErrorResponse(500, 'error')));
  renderScreen(<NotificationSettingsScreen />);

  fireEvent(await findEmailSwitch(), 'valueChange', false);

  expect(await screen.findByText(i18n.t('common.errors.error'))).toBeOnTheScreen();
  await waitFor(async () => expect(await isEmailOn()).toBe(true));
});

it('says why each switch is disabled offline', async () => {
  renderScreen(<NotificationSettingsScreen />);
  await findEmailSwitch();

  act(() => onlineManager.setOnline(false));

  expect(screen.getAllByText(i18n.t('common.states.offlineAction'))).toHaveLength(3);
});

it('tells a phone-only account to add an email', async () => {
  renderScreen(<NotificationSettingsScreen />, { user: createUser({ email: null }) });

  expect(await screen.findByText(i18n.t('notifications.settings.noEmail'))).toBeOnTheScreen();
});
