import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { JobProposalAction } from '@/components/proposals/job-proposal-action';
import { apiServer, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { createEligibility, createProposalJob } from '@/dev/testing/proposals';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';

const JOB = createProposalJob();

function renderAction(eligibility = createEligibility()) {
  apiServer.use(
    http.get('/jobs/{job_id}/proposals/eligibility', ({ response }) =>
      response(200).json(eligibility),
    ),
  );
  renderScreen(<JobProposalAction job={JOB} />);
}

it('opens the proposal form', async () => {
  renderAction();

  await pressButton('قدّم عرضك');

  expect(getCurrentHref()).toBe('/jobs/job-1/propose');
});

it('leads a guest to sign in', async () => {
  renderScreen(<JobProposalAction job={JOB} />, { user: null });

  await pressButton('سجّل الدخول لتقديم عرض');

  expect(getCurrentHref()).toMatch(/^\/sign-in/);
});

it('replaces the button with a message after a first proposal', async () => {
  renderAction(
    createEligibility({ refusal_code: 'duplicate_proposal', proposal_id: 'proposal-1' }),
  );

  await screen.findByText(/سبق أن قدّمت عرضًا/);

  expect(screen.queryByRole('button', { name: 'قدّم عرضك' })).toBeNull();
});

it('names the daily limit', async () => {
  renderAction(
    createEligibility({ refusal_code: 'proposal_limit_reached', refusal_params: { limit: 100 } }),
  );

  expect(await screen.findByText(/الحد اليومي للعروض \(100\)/)).toBeOnTheScreen();
});

it('disables the button offline and says why', () => {
  onlineManager.setOnline(false);

  renderAction();

  expect(screen.getByRole('button', { name: 'قدّم عرضك' })).toBeDisabled();
  expect(screen.getByText('يتطلب اتصالًا بالإنترنت')).toBeOnTheScreen();
});
