import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { JobProposalsScreen } from '@/components/proposals/job-proposals-screen';
import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createCheckout } from '@/dev/testing/payments';
import { createProposalJob, createReceivedProposal } from '@/dev/testing/proposals';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';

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

it('names the freelancer in the payment sheet', async () => {
  apiServer.use(
    http.get('/proposals/{id}/checkout', ({ response }) => response(200).json(createCheckout())),
  );
  renderList([FIRST]);

  await pressButton('توظيف');

  expect(await screen.findByText(/بإتمام الدفع توظّف سلمى عادل/)).toBeOnTheScreen();
});

it('compares up to three proposals without a selection', async () => {
  renderList();

  await pressButton('مقارنة');

  expect(decodeURIComponent(getCurrentHref())).toBe('/proposals/compare?ids=first,second');
});

it('asks which of more than three proposals to compare', async () => {
  renderList(['a', 'b', 'c', 'd'].map((id) => createReceivedProposal({ id })));
  await pressButton('مقارنة');

  for (const checkbox of screen.getAllByRole('checkbox').slice(1, 3)) fireEvent.press(checkbox);
  await pressButton('مقارنة العروض (2)');

  expect(decodeURIComponent(getCurrentHref())).toBe('/proposals/compare?ids=b,c');
});

it('leads to the directory when there is no proposal', async () => {
  renderList([]);

  await pressButton('دعوة مستقلين');

  expect(getCurrentHref()).toBe('/directory');
});
