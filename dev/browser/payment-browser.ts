import type { PaymentBrowser } from '@/adapters/types';

let paymentWindow: Window | null = null;

export const paymentBrowser: PaymentBrowser = {
  // The fake gateway's Apple Pay page works in any browser.
  supportsApplePay: true,
  async openPage(url) {
    paymentWindow = window.open(url, 'payment', 'width=390,height=600');
  },
  async closePage() {
    paymentWindow?.close();
  },
};
