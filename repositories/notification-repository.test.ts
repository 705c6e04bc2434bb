import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { startQueryPersistence } from '@/api/query-persistence';
import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import { createNotification } from '@/dev/testing/notifications';
import { getNotificationsQuery } from '@/repositories/notification-repository';

it('persists the notifications about work, and none about payouts or disputes', async () => {
  const links = ['/contracts/7', '/wallet/withdrawals/1', '/disputes/2', '/proposals/3'];
  const notifications = links.map((link) => createNotification({ link }));
  apiServer.use(http.get('/notifications', () => createPageResponse(notifications)));
  await startQueryPersistence();

  await queryClient.fetchInfiniteQuery(getNotificationsQuery('ar'));

  await waitFor(
    async () => {
      const storedCache = await AsyncStorage.getItem('query-cache');
      expect(links.filter((link) => storedCache?.includes(link))).toEqual([
        '/contracts/7',
        '/proposals/3',
      ]);
    },
    { timeout: 5000 },
  );
});
