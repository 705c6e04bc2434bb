import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/adapters/types';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

// A build without the Firebase project's files has no app, and getCrashlytics would throw.
function isConfigured(): boolean {
  return getApps().length > 0;
}

/** An error's message can quote what a user typed, so a report holds its name and frames only. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error('Unknown');
  const redactedError = new Error(error.name);
  redactedError.stack = error.stack?.replace(error.message, '');
  return redactedError;
}

function reportError(error: unknown): void {
  if (isConfigured()) recordError(getCrashlytics(), redactError(error));
}

export const crashReporter: CrashReporter = {
  start() {
    // In development, React Native's own handlers show each error in full.
    if (__DEV__ || !isConfigured()) return;
    // Creating the instance installs Crashlytics's global handler, which is wrapped below.
    getCrashlytics();
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
    // Crashlytics tracks only the `promise` package's rejections, and Hermes has its own Promise.
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => reportError(reason),
    });
  },
  reportError,
};
