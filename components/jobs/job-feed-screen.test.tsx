import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { JobFeedScreen } from '@/components/jobs/job-feed-screen';
import { apiServer, createErrorResponse, createPageResponse, http } from '@/dev/testing/api-server';
import { createJob, DESIGN_CATEGORY, serveCategories } from '@/dev/testing/jobs';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';
import { i18n } from '@/i18n';

const job = createJob();

/** Only the unfiltered feed holds `jobs`. Returns a mock that records each request's parameters. */
function serveFeed(jobs = [job]) {
  const recordParameters = jest.fn();
  apiServer.use(
    http.get('/jobs', ({ request, response }) => {
      const { search, searchParams } = new URL(request.url);
      recordParameters(Object.fromEntries(searchParams));
      return response.untyped(createPageResponse(search ? [] : jobs));
    }),
  );
  return recordParameters;
}

function applyBudgetFilter(min: string, max: string) {
  fireEvent.press(screen.getByRole('button', { name: i18n.t('jobs.filters.title') }));
  fireEvent.changeText(screen.getByLabelText(i18n.t('jobs.fields.budgetMin')), min);
  fireEvent.changeText(screen.getByLabelText(i18n.t('jobs.fields.budgetMax')), max);
  fireEvent.press(screen.getByRole('button', { name: i18n.t('jobs.filters.apply') }));
}

beforeEach(serveCategories);

it('opens a job from its card, also for a guest', async () => {
  serveFeed();
  renderScreen(<JobFeedScreen />, { user: null });

  fireEvent.press(await screen.findByText(job.title));

  expect(getCurrentHref()).toBe(`/jobs/${job.id}`);
});

it('loads the next page at the end of the list', async () => {
  const olderJob = createJob({ id: 'job-2', title: 'ترجمة عقود تجارية' });
  apiServer.use(
    http.get('/jobs', ({ query, response }) =>
      response(200).json(
        query.has('cursor')
          ? { results: [olderJob], next: null }
          : { results: [job], next: 'http://api.test/jobs?cursor=page-2' },
      ),
    ),
  );

  renderScreen(<JobFeedScreen />);

  expect(await screen.findByText(olderJob.title)).toBeOnTheScreen();
});

it('filters by the chosen category', async () => {
  const recordParameters = serveFeed();
  renderScreen(<JobFeedScreen />);

  fireEvent.press(await screen.findByRole('checkbox', { name: DESIGN_CATEGORY.name_ar }));

  await waitFor(() =>
    expect(recordParameters).toHaveBeenCalledWith({ category_id: DESIGN_CATEGORY.id }),
  );
});

it("reads a budget range in the user's currency unless another is chosen", async () => {
  const recordParameters = serveFeed();
  renderScreen(<JobFeedScreen />, { user: createUser({ default_currency: 'EGP' }) });

  applyBudgetFilter('٦٠٠', '1,500');

  const expected = { currency: 'EGP', budget_min: '600.00', budget_max: '1500.00' };
  await waitFor(() => expect(recordParameters).toHaveBeenCalledWith(expected));
});

it('refuses a reversed budget range', async () => {
  serveFeed();
  renderScreen(<JobFeedScreen />);

  applyBudgetFilter('900', '100');

  expect(await screen.findByText(i18n.t('jobs.errors.budget_range_reversed'))).toBeOnTheScreen();
});

it('offers to clear a search without matches', async () => {
  serveFeed();
  renderScreen(<JobFeedScreen />);
  fireEvent.changeText(screen.getByLabelText(i18n.t('jobs.feed.search')), 'زرافة');

  fireEvent.press(await screen.findByRole('button', { name: i18n.t('jobs.feed.clearFilters') }));

  expect(await screen.findByText(job.title)).toBeOnTheScreen();
  expect(screen.getByLabelText(i18n.t('jobs.feed.search'))).toHaveDisplayValue('');
});

it('says when no job is open', async () => {
  serveFeed([]);

  renderScreen(<JobFeedScreen />);

  expect(await screen.findByText(i18n.t('jobs.feed.emptyTitle'))).toBeOnTheScreen();
});

it('loads the feed on retry after an error', async () => {
  apiServer.use(
    http.get('/jobs', ({ response }) => response.untyped(createErrorResponse(500, 'error'))),
  );
  renderScreen(<JobFeedScreen />);
  const retryButton = await screen.findByRole('button', { name: i18n.t('common.actions.retry') });
  serveFeed();

  fireEvent.press(retryButton);

  expect(await screen.findByText(job.title)).toBeOnTheScreen();
});

it('keeps the jobs under a banner when offline', async () => {
  serveFeed();
  renderScreen(<JobFeedScreen />);
  await screen.findByText(job.title);

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText(i18n.t('common.states.offlineBanner'))).toBeOnTheScreen();
  expect(screen.getByText(job.title)).toBeOnTheScreen();
});
