import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthentication } from '@/adapters/device/device-authentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it('is unavailable on a phone without a PIN or biometrics', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceAuthentication.authenticateOwner('prompt')).toBe('unavailable');
});

it.each([
  [{ success: true }, 'confirmed'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'unavailable'],
] as const)('maps the prompt result %j to %s', async (result, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await deviceAuthentication.authenticateOwner('prompt')).toBe(expected);
});
