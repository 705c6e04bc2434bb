import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';

import { crashReporter } from '@/adapters/device/crash-reporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it("leaves an error's message out of the report", () => {
  jest.mocked(getApps).mockReturnValue([{}]);

  crashReporter.reportError(new TypeError('Cannot parse SA0380000000608010167519'));

  const [, reportedError] = jest.mocked(recordError).mock.calls[0];
  expect(`${reportedError.message} ${reportedError.stack}`).not.toContain('SA03');
});

it('reports nothing in a build without Firebase', () => {
  jest.mocked(getApps).mockReturnValue([]);

  crashReporter.reportError(new Error('Failure'));

  expect(recordError).not.toHaveBeenCalled();
});
