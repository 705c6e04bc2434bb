import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { push } from '@/adapters/device/push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library =
  jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');

const TAP = { notification: { request: { content: { data: { link: '/wallet' } } } } };

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expected) => {
  library.getPermissionsAsync.mockResolvedValue(status);

  expect(await push.getPermission()).toBe(expected);
});

it('returns the native token with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ data: 'native-token' });

  expect(await push.getDevice()).toEqual({ token: 'native-token', platform: Platform.OS });
});

it('creates a channel on Android only', async () => {
  await push.configureDisplay('العقود');

  const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCallCount);
});

it('shows a banner while the app is open', async () => {
  await push.configureDisplay('العقود');

  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(TAP);

  push.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ link: '/wallet' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  push.subscribeToTaps(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall[0](TAP);

  expect(listener).toHaveBeenCalledWith({ link: '/wallet' });
});
