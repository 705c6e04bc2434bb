import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EditProposalScreen } from '@/components/proposals/edit-proposal-screen';
import { apiServer, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createProposal } from '@/dev/testing/proposals';
import { renderScreen } from '@/dev/testing/render';

function renderEditScreen(proposal = createProposal()) {
  apiServer.use(
    http.get('/proposals/{proposal_id}', ({ response }) => response(200).json(proposal)),
    http.post('/proposals/preview', ({ response }) => response(200).json(proposal.earnings)),
  );
  renderScreen(<EditProposalScreen proposalId={proposal.id} />);
}

it('edits a milestone in its sheet', async () => {
  renderEditScreen();
  await pressButton(/الأكواب/);

  fireEvent.changeText(await screen.findByLabelText('المبلغ'), '٤٥٠');
  await pressButton('حفظ المرحلة');

  expect(await screen.findByRole('button', { name: /450/ })).toHaveTextContent(/الأكواب/);
});

it('removes a milestone', async () => {
  renderEditScreen();
  await pressButton(/الأكواب/);

  await pressButton('حذف المرحلة');

  await waitFor(() => expect(screen.queryByText('الأكواب')).toBeNull());
});

it('offers no further milestone at the limit', async () => {
  const milestone = { title: 'مقال', amount: '20.00', due_date: '2099-01-20' };
  renderEditScreen(createProposal({ milestones: Array(30).fill(milestone) }));

  await screen.findByTestId('net-amount');

  expect(screen.queryByText('إضافة مرحلة')).toBeNull();
});

it('explains that a decided proposal cannot be edited', async () => {
  renderEditScreen(createProposal({ status: 'hired', allowed_actions: [] }));

  expect(await screen.findByText('لم يعد تعديل العرض ممكنًا')).toBeOnTheScreen();
});
