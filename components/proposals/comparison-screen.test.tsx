import { screen } from '@testing-library/react-native';

import { ComparisonScreen } from '@/components/proposals/comparison-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { createReceivedProposal } from '@/dev/testing/proposals';
import { renderScreen } from '@/dev/testing/render';

const PROPOSALS = [
  createReceivedProposal({ id: 'first' }),
  createReceivedProposal({
    id: 'second',
    price: '700.00',
    status: 'withdrawn',
    allowed_actions: [],
  }),
];

function renderComparison(proposalIds: string[]) {
  apiServer.use(
    http.get('/proposals/{proposal_id}', ({ params, response }) => {
      const proposal = PROPOSALS.find(({ id }) => id === params.proposal_id);
      return proposal
        ? response(200).json(proposal)
        : response.untyped(createErrorResponse(404, 'not_found'));
    }),
  );
  renderScreen(<ComparisonScreen proposalIds={proposalIds} />);
}

it('marks the lowest price', async () => {
  renderComparison(['first', 'second']);

  expect(await screen.findAllByText('الأقل')).toHaveLength(1);
});

it('marks no rating when all are equal', async () => {
  renderComparison(['first', 'second']);

  await screen.findByText('التقييم');

  expect(screen.queryByText('الأعلى')).toBeNull();
});

it('offers to hire only a proposal that allows it', async () => {
  renderComparison(['first', 'second']);

  expect(await screen.findAllByRole('button', { name: /توظيف/ })).toHaveLength(1);
});

it("names the freelancer in a Hire button's label", async () => {
  renderComparison(['first']);

  const name = new RegExp(`توظيف.*${createReceivedProposal().freelancer.name}`);
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('shows not found for an unknown proposal', async () => {
  renderComparison(['first', 'unknown']);

  expect(await screen.findByText('هذه الصفحة غير متاحة')).toBeOnTheScreen();
});
