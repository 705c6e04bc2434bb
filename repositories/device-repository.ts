import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';

import { getAdapters } from '@/adapters/registry';
import { api } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { getSessionUser } from '@/api/session';
import { unwrapReply } from '@/api/transport';

const REGISTERED_TOKEN_KEY = 'push.registeredToken';
const REGISTRATION_STALE_TIME_MS = 60 * 60 * 1000;

/** Read again whenever the app returns to the foreground, as it does from the system settings. */
export function getPushPermissionQuery() {
  return queryOptions({
    queryKey: ['push-permission'],
    queryFn: () => getAdapters().push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
}

export async function requestPushPermission() {
  const permission = await getAdapters().push.requestPermission();
  queryClient.setQueryData(getPushPermissionQuery().queryKey, permission);
  return permission;
}

async function registerDevice(): Promise<boolean> {
  const device = await getAdapters().push.getDevice();
  await AsyncStorage.setItem(REGISTERED_TOKEN_KEY, device.token);
  await unwrapReply(api.POST('/devices', { body: device }));
  return true;
}

// The server drops the token with the session, but it never hears of a sign-out made offline.
async function unregisterDevice(): Promise<boolean> {
  const token = await AsyncStorage.getItem(REGISTERED_TOKEN_KEY);
  if (token) {
    await unwrapReply(api.POST('/devices/unregister', { body: { token } }));
    await AsyncStorage.removeItem(REGISTERED_TOKEN_KEY);
  }
  return false;
}

/**
 * Registers this phone for `userId`, or unregisters it for a guest. As a query it waits for the
 * network and repeats on a later foreground, which also picks up a token that the system rotated.
 */
export function getDeviceRegistrationQuery(userId: string | null) {
  return queryOptions({
    queryKey: ['devices', userId],
    queryFn: () => (getSessionUser() ? registerDevice() : unregisterDevice()),
    staleTime: REGISTRATION_STALE_TIME_MS,
  });
}
