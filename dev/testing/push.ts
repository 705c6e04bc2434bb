import type { PushAdapter } from '@/adapters/push';

export function createTestPushAdapter(): PushAdapter {
  return {
    configureDisplay: jest.fn(async () => undefined),
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    getDevice: jest.fn(async () => ({ token: 'push-token', platform: 'ios' })),
    subscribeToTaps: jest.fn(() => () => undefined),
    dismissAll: jest.fn(async () => undefined),
  };
}
