import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ProposeScreen } from '@/components/proposals/propose-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { serveFreelancer } from '@/dev/testing/profiles';
import { createEligibility, createProposal, createProposalJob } from '@/dev/testing/proposals';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';

const HOURLY_JOB = createProposalJob({ budget_type: 'hourly' });
const COVER_LETTER = 'أستطيع البدء الأحد.';

function renderProposeScreen(eligibility = createEligibility()) {
  apiServer.use(
    http.get('/jobs/{job_id}/proposals/eligibility', ({ response }) =>
      response(200).json(eligibility),
    ),
    http.post('/proposals/preview', async ({ request, response }) => {
      const body = await request.json();
      const net =
        body.hourly_rate === '100.00' && body.weekly_limit_hours === 10 ? '900.00' : '0.00';
      return response(200).json({ ...createProposal().earnings, net });
    }),
  );
  serveFreelancer({ hourly_rate: '140.00', currency: 'SAR' });
  renderScreen(<ProposeScreen jobId="job-1" />);
}

async function fillHourlyForm() {
  fireEvent.changeText(await screen.findByLabelText('سعر الساعة'), '١٠٠');
  fireEvent.changeText(screen.getByLabelText('الحد الأسبوعي'), '١٠');
  fireEvent.changeText(screen.getByLabelText('رسالتك لصاحب المشروع'), COVER_LETTER);
}

/** Waits out the debounce, whose timer would otherwise update the form outside `act`. */
async function waitForPreview() {
  await screen.findByText(/900/);
}

it("shows the server's net amount for the typed terms", async () => {
  renderProposeScreen(createEligibility({ job: HOURLY_JOB }));

  await fillHourlyForm();

  await waitFor(() => expect(screen.getByTestId('net-amount')).toHaveTextContent(/900/));
});

it.each([
  { fontScale: 1, expectedCount: 1 },
  { fontScale: 2, expectedCount: 0 },
])(
  'shows $expectedCount net amount in the footer at font scale $fontScale',
  async ({ fontScale, expectedCount }) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
    renderProposeScreen();

    await screen.findByTestId('net-amount');

    expect(within(screen.getByTestId('footer')).queryAllByTestId('net-amount')).toHaveLength(
      expectedCount,
    );
  },
);

it.each([
  ['SAR', '140'],
  ['EGP', ''],
] as const)('prefills a job in %s with the hourly rate "%s"', async (currency, expected) => {
  renderProposeScreen(createEligibility({ job: { ...HOURLY_JOB, currency } }));

  await screen.findByTestId('net-amount');

  expect(screen.getByLabelText('سعر الساعة')).toHaveDisplayValue(expected);
});

it('submits normalized terms and opens the proposal', async () => {
  const recordBody = jest.fn();
  apiServer.use(
    http.post('/jobs/{job_id}/proposals', async ({ request, response }) => {
      recordBody(await request.json());
      return response(201).json(createProposal());
    }),
  );
  renderProposeScreen(createEligibility({ job: HOURLY_JOB }));
  await fillHourlyForm();
  await waitForPreview();

  await pressButton('إرسال العرض');

  await waitFor(() => expect(getCurrentHref()).toBe('/proposals/proposal-1'));
  expect(recordBody).toHaveBeenCalledWith({
    cover_letter: COVER_LETTER,
    hourly_rate: '100.00',
    weekly_limit_hours: 10,
    milestones: [],
  });
});

it('keeps the values when the job closes before submission', async () => {
  const code = 'job_not_accepting_proposals';
  renderProposeScreen(createEligibility({ job: HOURLY_JOB }));
  await fillHourlyForm();
  await waitForPreview();
  apiServer.use(
    http.post('/jobs/{job_id}/proposals', ({ response }) =>
      response.untyped(createErrorResponse(409, code)),
    ),
    http.get('/jobs/{job_id}/proposals/eligibility', ({ response }) =>
      response(200).json(createEligibility({ job: HOURLY_JOB, refusal_code: code })),
    ),
  );

  await pressButton('إرسال العرض');

  await screen.findByText('لم يعد هذا المشروع يستقبل العروض.');
  expect(screen.getByLabelText('رسالتك لصاحب المشروع')).toHaveDisplayValue(COVER_LETTER);
});

it('requires a milestone for a fixed-price job', async () => {
  renderProposeScreen();

  await pressButton('إرسال العرض');

  expect(await screen.findByText('أضف مرحلة واحدة على الأقل.')).toBeOnTheScreen();
});

it('disables submission offline', async () => {
  renderProposeScreen();
  await screen.findByTestId('net-amount');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'إرسال العرض' })).toBeDisabled();
});

it('links a second proposal to the first', async () => {
  renderProposeScreen(
    createEligibility({ refusal_code: 'duplicate_proposal', proposal_id: 'proposal-1' }),
  );

  await pressButton('فتح عرضي');

  expect(getCurrentHref()).toBe('/proposals/proposal-1');
});
