import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { JobProposalsScreen } from '@/components/proposals/job-proposals-screen';
import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createProposalJob, createReceivedProposal } from '@/dev/testing/proposals';
import { renderScreen } from '@/dev/testing/render';

const FIRST = createReceivedProposal({ id: 'first' });
const SECOND = createReceivedProposal({ id: 'second' });

function renderList(proposals = [FIRST, SECOND]) {
  const recordSort = jest.fn();
  apiServer.use(
    http.get('/jobs/{job_id}/proposals/summary', ({ response }) =>
      response(200).json({
        job: createProposalJob(),
        active_count: proposals.length,
        shortlisted_count: 0,
        declined_count: 0,
        average_price: proposals.length > 0 ? '650.00' : null,
      }),
    ),
    http.get('/jobs/{job_id}/proposals', ({ query }) => {
      recordSort(query.get('sort'));
      return createPageResponse(proposals);
    }),
  );
  renderScreen(<JobProposalsScreen jobId="job-1" />);
  return { recordSort };
}

it('shows the count and the average price', async () => {
  renderList();

  expect(await screen.findByText(/عرضان · متوسط السعر .650/)).toBeOnTheScreen();
});

it('requests the chosen sort order', async () => {
  const { recordSort } = renderList();

  fireEvent.press(await screen.findByRole('tab', { name: 'الأقل سعرًا' }));

  await waitFor(() => expect(recordSort).toHaveBeenLastCalledWith('price'));
});

it('shortlists a proposal', async () => {
  apiServer.use(
    http.post('/proposals/{proposal_id}/shortlist', ({ response }) => response(200).json(FIRST)),
  );
  renderList([FIRST]);

  await pressButton('إضافة إلى القائمة المختصرة');

  expect(await screen.findByText('أُضيف إلى القائمة المختصرة')).toBeOnTheScreen();
});

it('offers no hire that the server does not allow', async () => {
  renderList([createReceivedProposal({ allowed_actions: [] })]);

  await screen.findByText('سلمى عادل');

  expect(screen.queryByRole('button', { name: 'توظيف' })).toBeNull();
});

it('shows the empty state', async () => {
  renderList([]);

  expect(await screen.findByText('لا عروض حاليًا')).toBeOnTheScreen();
});
