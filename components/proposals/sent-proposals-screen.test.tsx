import { fireEvent, screen } from '@testing-library/react-native';

import { SentProposalsScreen } from '@/components/proposals/sent-proposals-screen';
import { apiServer, createPageResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createProposal } from '@/dev/testing/proposals';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';

function renderList(proposals = [createProposal()]) {
  apiServer.use(
    http.get('/invitations', () => createPageResponse([])),
    http.get('/proposals', ({ query }) => createPageResponse(query.has('status') ? [] : proposals)),
  );
  renderScreen(<SentProposalsScreen />);
}

it('opens a proposal', async () => {
  renderList();

  await pressButton(/تصميم هوية بصرية/);

  expect(getCurrentHref()).toBe('/proposals/proposal-1');
});

it('leads to the feed when there is no proposal', async () => {
  renderList([]);

  await pressButton('تصفّح المشاريع');

  expect(getCurrentHref()).toBe('/jobs');
});

it('distinguishes an empty status from an empty list', async () => {
  renderList();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'مقبول' }));

  expect(await screen.findByText('لا عروض بهذه الحالة')).toBeOnTheScreen();
});
