import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { paymentBrowser } from '@/adapters/device/payment-browser';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

it('supports Apple Pay on iOS only', () => {
  expect(paymentBrowser.supportsApplePay).toBe(Platform.OS === 'ios');
});

it('dismisses a page that is still showing', async () => {
  const opening = paymentBrowser.openPage('https://gateway.test/action');

  await Promise.all([paymentBrowser.closePage(), opening]);

  expect(openBrowserAsync).toHaveBeenCalledWith('https://gateway.test/action');
  expect(dismissBrowser).toHaveBeenCalledTimes(1);
});

it('does not dismiss a page that the user closed', async () => {
  await paymentBrowser.openPage('https://gateway.test/action');

  await paymentBrowser.closePage();

  expect(dismissBrowser).not.toHaveBeenCalled();
});
