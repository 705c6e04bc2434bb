import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ContractScreen } from '@/components/contracts/contract-screen';
import { apiServer, createErrorResponse, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { recordRenderedTexts } from '@/dev/testing/rendered-texts';
import { createWeek, RUNNING_TIMER, serveTimesheet } from '@/dev/testing/timesheets';
import { i18n } from '@/i18n';

function renderTimesheet(...overrides: Parameters<typeof serveTimesheet>) {
  serveTimesheet(...overrides);
  renderScreen(<ContractScreen contractId="contract-1" />);
}

it("counts the timer from the server's time, not the phone's", async () => {
  renderTimesheet({ timer: RUNNING_TIMER });

  expect(await screen.findByText(/01:15:4\d/)).toBeVisible();
});

it("adds the running timer to the week's progress", async () => {
  renderTimesheet({ timer: RUNNING_TIMER });

  expect(await screen.findByText(/7:45.* من 10 ساعات/)).toBeVisible();
});

it('re-renders only the elapsed time on a tick', async () => {
  renderTimesheet({ timer: RUNNING_TIMER });
  await screen.findByText(/01:15:4\d/);
  const getRenderedTexts = recordRenderedTexts();

  await waitFor(() => expect(getRenderedTexts()).not.toEqual([]));

  expect(getRenderedTexts().filter((text) => !/01:15:\d\d/.test(text))).toEqual([]);
});

it('stops counting at the deadline of the timer', async () => {
  renderTimesheet({ timer: { ...RUNNING_TIMER, stops_at: '2021-03-10T08:30:00Z' } });

  expect(await screen.findByText(/00:30:00/)).toBeVisible();
});

it('starts the timer with its note', async () => {
  const recordBody = jest.fn();
  apiServer.use(
    http.post('/contracts/{contract_id}/start-timer', async ({ request, response }) => {
      recordBody(await request.json());
      return response(204).empty();
    }),
  );
  renderTimesheet();
  await userEvent.paste(await screen.findByLabelText('على ماذا تعمل؟'), 'الخريطة');

  await pressButton('بدء المؤقّت');

  await waitFor(() => expect(recordBody).toHaveBeenCalledWith({ note: 'الخريطة' }));
});

it('opens the queried week from the notice above the timer', async () => {
  const unpaid_weeks = [createWeek(), createWeek({ id: 'week-2', status: 'queried' })];
  const next_step = {
    kind: 'answer_query',
    is_action_required: true,
    milestone_id: null,
    milestone_title: '',
  } as const;
  renderTimesheet({ unpaid_weeks }, { next_step });

  await pressButton(i18n.t('timesheets.weeks.open'));

  expect(getCurrentHref()).toBe('/weeks/week-2');
});

it('marks a manual entry', async () => {
  renderTimesheet();

  expect(await screen.findByText(/مُدخل يدويًا/)).toBeVisible();
});

it('explains a pause by the other party and offers no timer', async () => {
  renderTimesheet({ allowed_actions: [] }, { status: 'paused', allowed_actions: ['end_hourly'] });

  expect(await screen.findByText(/أوقف الطرف الآخر العقد مؤقتًا/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'بدء المؤقّت' })).toBeNull();
});

it('states the amount of a top-up to the employer', async () => {
  renderTimesheet(
    { top_up_amount: '600.00', allowed_actions: [] },
    { role: 'employer', allowed_actions: ['top_up', 'pause'] },
  );

  expect(await screen.findByText(/أضف .*600/)).toBeVisible();
});

it('disables the timer offline', async () => {
  renderTimesheet();
  await screen.findByText('ربط الإشعارات');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: /بدء المؤقّت/ })).toBeDisabled();
});

it('shows a timesheet that is not found', async () => {
  serveTimesheet();
  apiServer.use(
    http.get('/contracts/{contract_id}/timesheet', ({ response }) =>
      response.untyped(createErrorResponse(404, 'not_found')),
    ),
  );

  renderScreen(<ContractScreen contractId="contract-1" />);

  expect(await screen.findByText(i18n.t('common.states.notFoundTitle'))).toBeVisible();
});
