import { fireEvent, screen } from '@testing-library/react-native';

import { ReportScreen } from '@/components/moderation/report-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { renderScreen } from '@/dev/testing/render';
import { i18n } from '@/i18n';

const NOTE = 'طلب تحويلًا مباشرًا';

async function submitReport() {
  renderScreen(<ReportScreen kind="job" id="job-1" />);
  fireEvent.press(await screen.findByText(i18n.t('moderation.reasons.fraud')));
  fireEvent.changeText(screen.getByLabelText(i18n.t('moderation.report.note')), NOTE);
  await pressButton(i18n.t('moderation.report.submit'));
}

it('sends the reason and the note, then confirms', async () => {
  const onReport = jest.fn();
  apiServer.use(
    http.post('/reports', async ({ request, response }) => {
      onReport(await request.json());
      return response(204).empty();
    }),
  );

  await submitReport();

  expect(await screen.findByText(i18n.t('moderation.report.sentTitle'))).toBeOnTheScreen();
  expect(onReport).toHaveBeenCalledWith({
    kind: 'job',
    object_id: 'job-1',
    reason: 'fraud',
    note: NOTE,
  });
});

it('keeps the note after a refusal', async () => {
  apiServer.use(
    http.post('/reports', ({ response }) =>
      response.untyped(createErrorResponse(400, 'self_report')),
    ),
  );

  await submitReport();

  expect(await screen.findByText(i18n.t('moderation.errors.self_report'))).toBeOnTheScreen();
  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

it('asks for a reason', async () => {
  renderScreen(<ReportScreen kind="job" id="job-1" />);

  await pressButton(i18n.t('moderation.report.submit'));

  expect(await screen.findByText(i18n.t('moderation.report.chooseReason'))).toBeOnTheScreen();
});

it('shows not found for an unknown kind', async () => {
  renderScreen(<ReportScreen kind="wallet" id="job-1" />);

  expect(await screen.findByText(i18n.t('common.states.notFoundTitle'))).toBeOnTheScreen();
});
