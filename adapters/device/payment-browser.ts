import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { PaymentBrowser } from '@/adapters/types';

// On iOS, openBrowserAsync is pending while the page shows, and dismissBrowser rejects otherwise.
// On Android it resolves at once, and only the user can close the page.
let dismissiblePageCount = 0;

export const paymentBrowser: PaymentBrowser = {
  // The gateway's Apple Pay page works only in Safari's view controller.
  supportsApplePay: Platform.OS === 'ios',

  async openPage(url) {
    dismissiblePageCount += 1;
    try {
      await openBrowserAsync(url);
    } finally {
      dismissiblePageCount -= 1;
    }
  },

  async closePage() {
    if (dismissiblePageCount > 0) await dismissBrowser();
  },
};
