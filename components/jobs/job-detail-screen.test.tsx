import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { JobDetailScreen } from '@/components/jobs/job-detail-screen';
import { apiServer, createErrorResponse, createPageResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createAttachment } from '@/dev/testing/files';
import { createJob, serveCategories, serveJob } from '@/dev/testing/jobs';
import { createReceivedProposal } from '@/dev/testing/proposals';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import type { Job } from '@/repositories/job-repository';

function renderAsGuest(overrides: Partial<Job> = {}) {
  serveJob(createJob(overrides));
  renderScreen(<JobDetailScreen jobId="job-1" />, { user: null });
}

function renderAsOwner(overrides: Partial<Job>) {
  serveJob(createJob({ is_owner: true, ...overrides }));
  renderScreen(<JobDetailScreen jobId="job-1" />);
}

async function confirmAction(label: string, sheetTitle: string) {
  await pressButton(label);
  fireEvent.press(within(screen.getByLabelText(sheetTitle)).getByRole('button', { name: label }));
}

beforeEach(serveCategories);

it("shows the employer's hire rate", async () => {
  renderAsGuest();

  expect(await screen.findByText('75%')).toBeOnTheScreen();
});

it.each([
  [0, 'لا عروض بعد'],
  [2, 'عرضان'],
  [11, '11 عرضًا'],
])('pluralizes a count of %i proposals as "%s"', async (count, expected) => {
  renderAsGuest({ proposal_count: count });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each(['closed', 'filled'] as const)(
  'explains why a %s job takes no proposal',
  async (status) => {
    renderAsGuest({ status });

    expect(await screen.findByText(i18n.t(`jobs.detail.notices.${status}`))).toBeOnTheScreen();
  },
);

it('sends a guest to sign in for the attachments', async () => {
  renderAsGuest({ attachments: [createAttachment()] });

  fireEvent.press(await screen.findByText(i18n.t('jobs.detail.signInForAttachments')));

  expect(getCurrentHref()).toBe('/sign-in');
});

it('shows not found for a deleted job', async () => {
  apiServer.use(
    http.get('/jobs/{job_id}', ({ response }) =>
      response.untyped(createErrorResponse(404, 'not_found')),
    ),
  );

  renderScreen(<JobDetailScreen jobId="job-1" />);

  expect(await screen.findByText(i18n.t('common.states.notFoundTitle'))).toBeOnTheScreen();
});

it('shows the job as closed after its owner confirms', async () => {
  const closedJob = createJob({ is_owner: true, status: 'closed', allowed_actions: ['repost'] });
  apiServer.use(
    http.post('/jobs/{job_id}/close', ({ response }) => {
      serveJob(closedJob);
      return response(200).json(closedJob);
    }),
  );
  renderAsOwner({ allowed_actions: ['edit', 'close'] });

  await confirmAction(i18n.t('jobs.actions.close'), i18n.t('jobs.actions.closeTitle'));

  expect(await screen.findByText(i18n.t('jobs.detail.notices.closed'))).toBeOnTheScreen();
});

it('deletes a draft after its owner confirms', async () => {
  const recordDeletion = jest.fn();
  apiServer.use(
    http.delete('/jobs/{job_id}', ({ params, response }) => {
      recordDeletion(params.job_id);
      return response(204).empty();
    }),
  );
  renderAsOwner({ status: 'draft', allowed_actions: ['edit', 'delete'] });

  await confirmAction(i18n.t('jobs.actions.delete'), i18n.t('jobs.actions.deleteTitle'));

  await waitFor(() => expect(recordDeletion).toHaveBeenCalledWith('job-1'));
});

it('opens the form to repost a closed job', async () => {
  renderAsOwner({ status: 'closed', allowed_actions: ['repost'] });

  await pressButton(i18n.t('jobs.actions.repost'));

  expect(getCurrentHref()).toBe('/jobs/new?repost=job-1');
});

it('leads the owner of a job without proposals to the directory', async () => {
  renderAsOwner({ proposal_count: 0 });

  await pressButton(i18n.t('jobs.actions.inviteFreelancers'));

  expect(getCurrentHref()).toBe('/directory');
});

it('leads the owner of a job with proposals to their list', async () => {
  renderAsOwner({ proposal_count: 2 });

  await pressButton(i18n.t('jobs.actions.viewProposals'));

  expect(getCurrentHref()).toBe('/jobs/job-1/proposals');
});

it('leads the owner of a filled job to its contract', async () => {
  const hiredProposal = createReceivedProposal({ status: 'hired', contract_id: 'contract-1' });
  apiServer.use(http.get('/jobs/{job_id}/proposals', () => createPageResponse([hiredProposal])));
  renderAsOwner({ status: 'filled', proposal_count: 2 });

  await pressButton(i18n.t('proposals.actions.openContract'));

  expect(getCurrentHref()).toBe('/contracts/contract-1');
});

it('shows no footer on a removed job without proposals', async () => {
  renderAsOwner({ status: 'closed', is_removed: true, proposal_count: 0, allowed_actions: [] });

  await screen.findByText(createJob().title);

  expect(screen.queryByTestId('footer')).toBeNull();
});
