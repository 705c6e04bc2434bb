import { fireEvent, screen } from '@testing-library/react-native';

import { MyJobsScreen } from '@/components/jobs/my-jobs-screen';
import { apiServer, http } from '@/dev/testing/api-server';
import { createJob } from '@/dev/testing/jobs';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import type { Job } from '@/repositories/job-repository';

function renderOwnJobs(jobs: Job[]) {
  const counts = { open: 0, draft: 0, filled: 0, closed: 0 };
  for (const job of jobs) counts[job.status] += 1;
  apiServer.use(
    http.get('/jobs/mine/counts', ({ response }) => response(200).json(counts)),
    http.get('/jobs/mine', ({ query, response }) => {
      const results = jobs.filter((job) => job.status === query.get('status'));
      return response(200).json({ next: null, results });
    }),
  );
  renderScreen(<MyJobsScreen />);
}

it("opens a job's proposals from their count", async () => {
  renderOwnJobs([createJob({ proposal_count: 3 })]);

  fireEvent.press(await screen.findByText('3 عروض'));

  expect(getCurrentHref()).toBe('/jobs/job-1/proposals');
});

it('lists an empty draft under its status', async () => {
  renderOwnJobs([createJob({ status: 'draft', title: '', budget_min: null, budget_max: null })]);

  fireEvent.press(await screen.findByText(`${i18n.t('jobs.mine.tabs.draft')} (1)`));

  expect(await screen.findByText(i18n.t('jobs.untitled'))).toBeOnTheScreen();
});

it('leads an employer without jobs to the form', async () => {
  renderOwnJobs([]);

  fireEvent.press(await screen.findByRole('button', { name: i18n.t('jobs.actions.post') }));

  expect(getCurrentHref()).toBe('/jobs/new');
});
