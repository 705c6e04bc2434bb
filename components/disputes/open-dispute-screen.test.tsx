import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OpenDisputeScreen } from '@/components/disputes/open-dispute-screen';
import { apiServer, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createDispute } from '@/dev/testing/disputes';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

const PATH = '/milestones/{milestone_id}/dispute';

function renderForm({ canOpen = true } = {}) {
  const dispute = createDispute();
  const onOpen = jest.fn();
  apiServer.use(
    http.get(PATH, ({ response }) =>
      response(200).json({
        ...dispute,
        proposal_id: 'proposal-1',
        reply_days: 5,
        reasons: ['quality', 'other'],
        can_open: canOpen,
      }),
    ),
    http.post(PATH, async ({ request, response }) => {
      onOpen(await request.json());
      return response(201).json(dispute);
    }),
  );
  renderScreen(<OpenDisputeScreen subject={{ kind: 'milestone', id: 'milestone-1' }} />);
  return onOpen;
}

async function submitCompleteForm() {
  fireEvent.press(await screen.findByText(i18n.t('disputes.reasons.quality.title')));
  fireEvent.changeText(screen.getByLabelText(i18n.t('disputes.open.description')), 'العمل ناقص');
  await pressButton(i18n.t('disputes.open.action'));
}

it('asks for a reason', async () => {
  renderForm();

  await pressButton(i18n.t('disputes.open.action'));

  expect(await screen.findByText(i18n.t('disputes.open.chooseReason'))).toBeOnTheScreen();
});

it('states the consequence before it sends anything', async () => {
  const onOpen = renderForm();

  await submitCompleteForm();

  expect(await screen.findByText(i18n.t('disputes.open.confirmBody'))).toBeOnTheScreen();
  expect(onOpen).not.toHaveBeenCalled();
});

it('opens the dispute once confirmed', async () => {
  const onOpen = renderForm();
  await submitCompleteForm();
  const confirmButton = await screen.findByText(i18n.t('disputes.open.confirm'));

  await act(async () => fireEvent.press(confirmButton));

  await waitFor(() => expect(getCurrentHref()).toBe('/disputes/dispute-1'));
  expect(onOpen).toHaveBeenCalledWith({
    reason: 'quality',
    description: 'العمل ناقص',
    file_ids: [],
  });
});

it('explains a subject that cannot be disputed', async () => {
  renderForm({ canOpen: false });

  expect(await screen.findByText(i18n.t('disputes.open.unavailableTitle'))).toBeOnTheScreen();
});
