import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { JobCard } from '@/components/jobs/job-card';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { createJob } from '@/dev/testing/jobs';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

const job = createJob();

function findBookmark(action: 'save' | 'remove') {
  return screen.findByRole('button', { name: i18n.t(`discovery.jobs.${action}`) });
}

it('shows a job as saved before the server answers', async () => {
  let sendReply = () => {};
  const pendingReply = new Promise<void>((resolve) => (sendReply = resolve));
  apiServer.use(
    http.put('/saved/jobs/{item_id}', async ({ response }) => {
      await pendingReply;
      return response(204).empty();
    }),
  );
  renderScreen(<JobCard job={job} />);

  fireEvent.press(await findBookmark('save'));

  expect(await findBookmark('remove')).toBeOnTheScreen();
  sendReply();
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
});

it('restores the bookmark and says why when the save is refused', async () => {
  const params = { limit: 500 };
  apiServer.use(
    http.put('/saved/jobs/{item_id}', ({ response }) =>
      response.untyped(createErrorResponse(409, 'saved_item_limit', { params })),
    ),
  );
  renderScreen(<JobCard job={job} />);

  fireEvent.press(await findBookmark('save'));

  await screen.findByText(i18n.t('discovery.errors.saved_item_limit', params));
  expect(await findBookmark('save')).toBeOnTheScreen();
});

it('removes a job that is saved', async () => {
  const recordRemoval = jest.fn();
  apiServer.use(
    http.get('/saved/ids', ({ response }) =>
      response(200).json({ jobs: [job.id], freelancers: [] }),
    ),
    http.delete('/saved/jobs/{item_id}', ({ params, response }) => {
      recordRemoval(params.item_id);
      return response(204).empty();
    }),
  );
  renderScreen(<JobCard job={job} />);

  fireEvent.press(await findBookmark('remove'));

  await waitFor(() => expect(recordRemoval).toHaveBeenCalledWith(job.id));
});

it('leads a guest to sign in', async () => {
  renderScreen(<JobCard job={job} />, { user: null });

  fireEvent.press(await findBookmark('save'));

  expect(getCurrentHref()).toBe('/sign-in');
});

it('keeps the bookmark outside the control that opens the job', async () => {
  renderScreen(<JobCard job={job} />, { user: null });

  const card = screen.getByRole('button', { name: new RegExp(job.title) });

  expect(await findBookmark('save')).toBeOnTheScreen();
  expect(within(card).queryByLabelText(i18n.t('discovery.jobs.save'))).toBeNull();
});
