import { crashReporter } from '@/adapters/device/crash-reporter';
import { DatePicker } from '@/adapters/device/date-picker';
import { deviceAuthentication } from '@/adapters/device/device-authentication';
import { files } from '@/adapters/device/files';
import { layoutDirection } from '@/adapters/device/layout-direction';
import { network } from '@/adapters/device/network';
import { paymentBrowser } from '@/adapters/device/payment-browser';
import { printer } from '@/adapters/device/printer';
import { push } from '@/adapters/device/push';
import { secretStorage } from '@/adapters/device/secret-storage';
import { shareLink } from '@/adapters/device/share-link';
import type { Adapters } from '@/adapters/types';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');

export const deviceAdapters: Adapters = {
  apiUrl,
  secretStorage,
  layoutDirection,
  DatePicker,
  network,
  paymentBrowser,
  crashReporter,
  deviceAuthentication,
  files,
  printer,
  push,
  shareLink,
};
