import { DatePicker } from '@/adapters/device/date-picker';
import { layoutDirection } from '@/adapters/device/layout-direction';
import type { Adapters } from '@/adapters/types';
import { TEST_API_URL } from '@/dev/testing/api-server';
import { createTestFileAdapter } from '@/dev/testing/files';
import { createTestPushAdapter } from '@/dev/testing/push';

/** Fresh for each test. A test reads or overrides one through `getAdapters()`. */
export function createTestAdapters(): Adapters {
  const secrets = new Map<string, string>();
  return {
    apiUrl: TEST_API_URL,
    secretStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    layoutDirection: {
      ...layoutDirection,
      needsReload: jest.fn(() => false),
      saveDirection: jest.fn(),
      reloadApp: jest.fn(),
    },
    DatePicker,
    deviceAuthentication: { authenticateOwner: jest.fn().mockResolvedValue('confirmed') },
    paymentBrowser: { supportsApplePay: true, openPage: jest.fn(), closePage: jest.fn() },
    files: createTestFileAdapter(),
    printer: { sharePdf: jest.fn() },
    push: createTestPushAdapter(),
    shareLink: jest.fn().mockResolvedValue(undefined),
    network: { subscribe: () => () => undefined },
    crashReporter: { start: jest.fn(), reportError: jest.fn() },
  };
}
