import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import type { PushData } from '@/adapters/push';
import { getAdapters } from '@/adapters/registry';
import { clearSession } from '@/api/session';
import { usePushNotifications } from '@/components/notifications/use-push-notifications';
import { apiServer, http } from '@/dev/testing/api-server';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';

const PUSH_DATA = { link: '/contracts/7', notification_id: 'notification-1', user_id: 'user-1' };

const onRegister = jest.fn();
const onUnregister = jest.fn();
const onRead = jest.fn();

function PushHost() {
  usePushNotifications();
  return null;
}

async function renderRegisteredHost() {
  renderScreen(<PushHost />);
  await waitFor(() => expect(onRegister).toHaveBeenCalled());
}

async function tapPush(data: PushData) {
  const listener = jest.mocked(getAdapters().push.subscribeToTaps).mock.lastCall?.[0];
  await act(async () => listener?.(data));
}

beforeEach(() => {
  jest.clearAllMocks();
  apiServer.use(
    http.post('/devices', async ({ request, response }) => {
      onRegister(await request.json());
      return response(204).empty();
    }),
    http.post('/devices/unregister', async ({ request, response }) => {
      onUnregister(await request.json());
      return response(204).empty();
    }),
    http.post('/notifications/{notification_id}/read', ({ params, response }) => {
      onRead(params.notification_id);
      return response(204).empty();
    }),
  );
});

it('registers the phone without showing the permission dialog', async () => {
  await renderRegisteredHost();

  expect(onRegister).toHaveBeenCalledWith({ token: 'push-token', platform: 'ios' });
  expect(getAdapters().push.requestPermission).not.toHaveBeenCalled();
});

it('unregisters after an offline sign-out, once the network returns', async () => {
  await renderRegisteredHost();
  act(() => onlineManager.setOnline(false));
  await act(clearSession);

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(onUnregister).toHaveBeenCalledWith({ token: 'push-token' }));
});

it('dismisses shown pushes at sign-out', async () => {
  await renderRegisteredHost();

  await act(clearSession);

  await waitFor(() => expect(onUnregister).toHaveBeenCalled());
  expect(getAdapters().push.dismissAll).toHaveBeenCalled();
});

it('opens a tapped push and marks it read', async () => {
  await renderRegisteredHost();

  await tapPush(PUSH_DATA);

  await waitFor(() => expect(onRead).toHaveBeenCalledWith('notification-1'));
  expect(getCurrentHref()).toBe('/contracts/7');
});

it.each([
  ['is for another account', { ...PUSH_DATA, user_id: 'user-2' }],
  ['links outside the app', { link: 'https://example.com', user_id: 'user-1' }],
  ['has no data', {}],
])('ignores a push that %s', async (_, data) => {
  await renderRegisteredHost();

  await tapPush(data);

  expect(getCurrentHref()).toBe('/');
});
