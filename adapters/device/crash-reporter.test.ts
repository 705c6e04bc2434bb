import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';

import { crashReporter } from '@/adapters/device/crash-reporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE_MESSAGE = 'Cannot parse SA0380000000608010167519';

beforeEach(() => jest.clearAllMocks());

it("leaves an error's message out of the report", () => {
  jest.mocked(getApps).mockReturnValue([{}]);

  crashReporter.reportError(new TypeError(PRIVATE_MESSAGE));

  const [, reportedError] = jest.mocked(recordError).mock.calls[0];
  expect(`${reportedError.message} ${reportedError.stack}`).not.toContain('SA03');
});

it('reports nothing in a build without Firebase', () => {
  jest.mocked(getApps).mockReturnValue([]);

  crashReporter.reportError(new Error('Failure'));

  expect(recordError).not.toHaveBeenCalled();
});

describe('in a release build', () => {
  const crashlyticsHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();

  beforeEach(() => {
    Object.assign(globalThis, {
      __DEV__: false,
      HermesInternal: { enablePromiseRejectionTracker },
    });
    jest.mocked(getApps).mockReturnValue([{}]);
    jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(crashlyticsHandler);
    jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation();
    crashReporter.start();
  });

  afterEach(() => Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined }));

  it('passes on an uncaught error without its message', () => {
    const [[handleError]] = jest.mocked(ErrorUtils.setGlobalHandler).mock.calls;

    handleError(new TypeError(PRIVATE_MESSAGE), true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });

  it.each([
    [new TypeError(PRIVATE_MESSAGE), 'TypeError'],
    [PRIVATE_MESSAGE, 'Unknown'],
  ])('reports the unhandled rejection %p as %s', (reason, expected) => {
    const [[{ onUnhandled }]] = enablePromiseRejectionTracker.mock.calls;

    onUnhandled(1, reason);

    expect(jest.mocked(recordError).mock.lastCall?.[1]).toEqual(new Error(expected));
  });
});
