import type { PushAdapter, PushPermission } from '@/adapters/push';

const PERMISSION_KEY = 'dev.pushPermission';
const TOKEN_KEY = 'dev.pushToken';
const LAUNCH_TAP_KEY = 'dev.launchPush';
const TAP_EVENT = 'dev.pushTap';

async function getPermission(): Promise<PushPermission> {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'undetermined' || permission === 'denied' ? permission : 'granted';
}

/** The server's fake sender records this device's pushes in /dev/outbox. */
export const push: PushAdapter = {
  configureDisplay: async () => undefined,
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'undetermined') localStorage.removeItem(PERMISSION_KEY);
    return getPermission();
  },
  async getDevice() {
    const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${crypto.randomUUID()}`;
    localStorage.setItem(TOKEN_KEY, token);
    return { token, platform: 'android' };
  },
  subscribeToTaps(listener) {
    const launchTap = localStorage.getItem(LAUNCH_TAP_KEY);
    localStorage.removeItem(LAUNCH_TAP_KEY);
    if (launchTap) listener(JSON.parse(launchTap));

    const reportTap = (event: Event) => event instanceof CustomEvent && listener(event.detail);
    window.addEventListener(TAP_EVENT, reportTap);
    return () => window.removeEventListener(TAP_EVENT, reportTap);
  },
  dismissAll: async () => undefined,
};
