import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { DeviceAuthentication } from '@/adapters/types';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export const deviceAuthentication: DeviceAuthentication = {
  async authenticateOwner(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'confirmed';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'unavailable';
  },
};
