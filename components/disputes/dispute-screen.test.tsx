import { fireEvent, screen } from '@testing-library/react-native';

import { DisputeScreen } from '@/components/disputes/dispute-screen';
import { StatementScreen } from '@/components/disputes/statement-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createDispute, createSettlement } from '@/dev/testing/disputes';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';
import type { Dispute } from '@/repositories/dispute-repository';

const RESOLUTION: Partial<Dispute> = {
  status: 'resolved',
  resolved_at: '2027-01-12T09:00:00Z',
  ruling: 'أُنجز نصف العمل.',
  settlement: createSettlement(50),
  allowed_actions: [],
};

function renderDispute(overrides: Partial<Dispute> = {}, Component = DisputeScreen) {
  const dispute = createDispute(overrides);
  apiServer.use(http.get('/disputes/{dispute_id}', ({ response }) => response(200).json(dispute)));
  renderScreen(<Component disputeId={dispute.id} />);
}

it('leads the respondent to the reply form', async () => {
  renderDispute();

  await pressButton(i18n.t('disputes.statement.reply'));

  expect(getCurrentHref()).toBe('/disputes/dispute-1/statement');
});

it('tells a late respondent that a reply is still possible', async () => {
  renderDispute({ status: 'in_review' });

  expect(await screen.findByText(i18n.t('disputes.notices.replyLate'))).toBeOnTheScreen();
});

it('shows the ruling with the amount of each side', async () => {
  renderDispute(RESOLUTION);

  await screen.findByText('أُنجز نصف العمل.');

  expect(screen.getByTestId('settlement-net')).toHaveTextContent(/135\.00/);
  expect(screen.getByTestId('settlement-refund')).toHaveTextContent(/150\.00/);
});

it('offers no statement after the ruling', async () => {
  renderDispute(RESOLUTION);

  await screen.findByText('أُنجز نصف العمل.');

  expect(screen.queryByText(i18n.t('disputes.statement.add'))).toBeNull();
});

it('keeps the text of a refused statement', async () => {
  apiServer.use(
    http.post('/disputes/{dispute_id}/messages', () =>
      createErrorResponse(409, 'dispute_resolved'),
    ),
  );
  renderDispute({}, StatementScreen);
  fireEvent.changeText(await screen.findByLabelText(i18n.t('disputes.statement.text')), 'ردّي');

  await pressButton(i18n.t('disputes.statement.send'));

  expect(await screen.findByText(i18n.t('disputes.errors.dispute_resolved'))).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ردّي')).toBeOnTheScreen();
});
