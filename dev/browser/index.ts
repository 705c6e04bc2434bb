import type { Adapters } from '@/adapters/types';
import { DatePicker } from '@/dev/browser/date-picker';
import { files } from '@/dev/browser/files';
import { layoutDirection } from '@/dev/browser/layout-direction';
import { paymentBrowser } from '@/dev/browser/payment-browser';
import { printer } from '@/dev/browser/printer';
import { push } from '@/dev/browser/push';

export const browserAdapters: Adapters = {
  // The end-to-end tests store the address of their own server.
  apiUrl: localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:8000`,
  secretStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  layoutDirection,
  DatePicker,
  deviceAuthentication: {
    authenticateOwner: async () =>
      localStorage.getItem('dev.screenLock') === 'none' ? 'unavailable' : 'confirmed',
  },
  paymentBrowser,
  files,
  printer,
  push,
  shareLink: async ({ url }) => {
    localStorage.setItem('dev.sharedLink', url);
    window.prompt('Share this link', url);
  },
  network: {
    subscribe(listener) {
      const reportState = () => listener(navigator.onLine);
      const subscription = new AbortController();
      window.addEventListener('online', reportState, { signal: subscription.signal });
      window.addEventListener('offline', reportState, { signal: subscription.signal });
      reportState();
      return () => subscription.abort();
    },
  },
  crashReporter: { start: () => undefined, reportError: (error) => window.reportError(error) },
};
