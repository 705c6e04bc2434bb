import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { startQueryPersistence } from '@/api/query-persistence';
import { JobDetailScreen } from '@/components/jobs/job-detail-screen';
import { createJob, serveCategories, serveJob } from '@/dev/testing/jobs';
import { renderScreen } from '@/dev/testing/render';
import { getJobQuery } from '@/repositories/job-repository';

const STORAGE_KEY = 'query-cache';

/** Leaves the job on the phone's storage and nothing in memory, as a closed app does. */
async function storeJob(job: ReturnType<typeof createJob>) {
  serveJob(job);
  await startQueryPersistence();
  await queryClient.fetchQuery(getJobQuery(job.id));
  const storedCache = await waitFor(async () => {
    const value = await AsyncStorage.getItem(STORAGE_KEY);
    expect(value).toContain(job.title);
    return String(value);
  });
  queryClient.clear();
  await AsyncStorage.setItem(STORAGE_KEY, storedCache);
}

it('paints a stored screen in its first render, and then refetches it', async () => {
  await storeJob(createJob({ title: 'عنوان محفوظ' }));
  serveCategories();
  serveJob(createJob({ title: 'عنوان جديد' }));
  await startQueryPersistence();

  renderScreen(<JobDetailScreen jobId="job-1" />, { user: null });

  expect(screen.getByText('عنوان محفوظ')).toBeOnTheScreen();
  expect(await screen.findByText('عنوان جديد')).toBeOnTheScreen();
});
