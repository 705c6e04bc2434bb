import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router, Tabs } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { getAdapters } from '@/adapters/registry';
import HomeRoute from '@/app/(tabs)/index';
import * as rootLayout from '@/app/_layout';
import { Text } from '@/components/ui/text';
import { apiServer, http } from '@/dev/testing/api-server';
import { signInUser } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';

jest.mock('@/components/shell/session-services', () => ({ SessionServices: () => null }));
jest.mock('@/api/query-persistence', () => ({ startQueryPersistence: jest.fn() }));

const ROUTES = {
  _layout: rootLayout,
  '(tabs)/_layout': () => <Tabs />,
  '(tabs)/index': HomeRoute,
  '(tabs)/queues': () => <Text>قائمة الطلبات</Text>,
  'tickets/[id]': () => <Text>التذكرة</Text>,
};

async function launchFromAgentPush() {
  const agent = signInUser(createUser({ is_agent: true }));
  await AsyncStorage.setItem('locale', 'ar');
  apiServer.use(http.post('/devices', ({ response }) => response(204).empty()));
  jest.mocked(getAdapters().push.subscribeToTaps).mockImplementationOnce((listener) => {
    listener({ link: '/tickets/7', user_id: agent.id });
    return jest.fn();
  });
  render(<ExpoRoot context={getMockContext(ROUTES)} location="/" />);
}

it("opens the push that launched an agent's app above the queues", async () => {
  await launchFromAgentPush();
  await screen.findByText('التذكرة');

  await act(async () => router.back());

  expect(await screen.findByText('قائمة الطلبات')).toBeOnTheScreen();
});
