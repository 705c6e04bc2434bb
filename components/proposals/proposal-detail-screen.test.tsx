import { screen } from '@testing-library/react-native';

import { ProposalDetailScreen } from '@/components/proposals/proposal-detail-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createProposal, createReceivedProposal } from '@/dev/testing/proposals';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';

function renderDetail(proposal = createProposal()) {
  apiServer.use(
    http.get('/proposals/{proposal_id}', ({ response }) => response(200).json(proposal)),
  );
  renderScreen(<ProposalDetailScreen proposalId={proposal.id} />);
}

it('shows the net amount to the author', async () => {
  renderDetail();

  expect(await screen.findByTestId('net-amount')).toHaveTextContent(/540/);
});

it('shows the employer the total without the net amount', async () => {
  renderDetail(createReceivedProposal());

  await screen.findByText('قيمة العرض');

  expect(screen.queryByTestId('net-amount')).toBeNull();
});

it('states the consequence before a withdrawal', async () => {
  renderDetail();

  await pressButton('سحب العرض');

  expect(await screen.findByText(/لن تستطيع تقديم عرض آخر/)).toBeOnTheScreen();
});

it('tells the author why the proposal was declined', async () => {
  renderDetail(
    createProposal({ status: 'declined', decline_reason: 'job_filled', allowed_actions: [] }),
  );

  expect(await screen.findByText('أُسند المشروع إلى مستقل آخر.')).toBeOnTheScreen();
});

it('opens the contract of a hired proposal', async () => {
  renderDetail(createProposal({ status: 'hired', contract_id: 'contract-1', allowed_actions: [] }));

  await pressButton('عرض العقد');

  expect(getCurrentHref()).toBe('/contracts/contract-1');
});

it("shows not found for another user's proposal", async () => {
  apiServer.use(
    http.get('/proposals/{proposal_id}', ({ response }) =>
      response.untyped(createErrorResponse(404, 'not_found')),
    ),
  );

  renderScreen(<ProposalDetailScreen proposalId="proposal-1" />);

  expect(await screen.findByText('هذه الصفحة غير متاحة')).toBeOnTheScreen();
});
