import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { setAdapters } from '@/adapters/registry';
import { queryClient } from '@/api/query-client';
import { sessionStore } from '@/api/session';
import { createTestAdapters } from '@/dev/testing/adapters';
import { apiServer } from '@/dev/testing/api-server';
import { i18n } from '@/i18n';

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, retryDelay: 0, gcTime: Infinity },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

beforeAll(() => apiServer.listen({ onUnhandledRequest: 'error' }));

beforeEach(async () => {
  setAdapters(createTestAdapters());
  onlineManager.setOnline(true);
  // React Native's mock reports a font scale of 2.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  await AsyncStorage.clear();
  await i18n.changeLanguage('ar');
});

afterEach(() => {
  cleanup();
  jest.useRealTimers();
  sessionStore.setState(null);
  queryClient.clear();
  apiServer.resetHandlers();
});

afterAll(() => apiServer.close());
