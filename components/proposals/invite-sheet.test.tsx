import { screen } from '@testing-library/react-native';

import { InviteSheet } from '@/components/proposals/invite-sheet';
import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createProposalJob } from '@/dev/testing/proposals';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';

const OPEN_JOB = { ...createProposalJob(), is_invited: false, has_proposed: false };
const INVITED_JOB = { ...OPEN_JOB, id: 'job-2', title: 'تصوير المنتجات', is_invited: true };

function renderSheet(jobs: (typeof OPEN_JOB)[]) {
  apiServer.use(http.get('/invitations/jobs', () => createPageResponse(jobs)));
  renderScreen(
    <InviteSheet isOpen onClose={jest.fn()} freelancer={{ id: 'user-2', name: 'فهد' }} />,
  );
}

it('invites to the first available job by default', async () => {
  const recordBody = jest.fn();
  apiServer.use(
    http.post('/invitations', async ({ request, response }) => {
      recordBody(await request.json());
      return response(204).empty();
    }),
  );
  renderSheet([INVITED_JOB, OPEN_JOB]);

  await pressButton('إرسال الدعوة');

  await screen.findByText('أُرسلت الدعوة');
  expect(recordBody).toHaveBeenCalledWith({
    job_id: 'job-1',
    freelancer_id: 'user-2',
    message: '',
  });
});

it('disables a job that already has the invitation', async () => {
  renderSheet([INVITED_JOB]);

  expect(await screen.findByRole('radio', { name: /تصوير المنتجات/ })).toBeDisabled();
});

it('leads to posting a job when none is open', async () => {
  renderSheet([]);

  await pressButton('نشر مشروع جديد');

  expect(getCurrentHref()).toBe('/jobs/new?invite=user-2');
});
