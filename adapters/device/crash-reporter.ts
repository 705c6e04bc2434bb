import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/adapters/types';

// A build without the Firebase project's files has no app, and getCrashlytics would throw.
function isConfigured(): boolean {
  return getApps().length > 0;
}

/** An error's message can quote what a user typed, so a report holds its name and frames only. */
function redactError(error: Error): Error {
  const redactedError = new Error(error.name);
  redactedError.stack = error.stack?.replace(error.message, '');
  return redactedError;
}

export const crashReporter: CrashReporter = {
  start() {
    if (!isConfigured()) return;
    // Creating the instance installs Crashlytics's global handler, which is wrapped below.
    getCrashlytics();
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
      const reportedError = error instanceof Error ? redactError(error) : new Error('Unknown');
      reportUncaughtError(__DEV__ ? error : reportedError, isFatal);
    });
  },
  reportError(error) {
    if (isConfigured()) recordError(getCrashlytics(), redactError(error));
  },
};
