import { screen, userEvent } from '@testing-library/react-native';

import { EditEntryScreen } from '@/components/timesheets/edit-entry-screen';
import { WeekScreen } from '@/components/timesheets/week-screen';
import { apiServer, http } from '@/dev/testing/api-server';
import { pressButton } from '@/dev/testing/controls';
import { renderScreen } from '@/dev/testing/render';
import { serveWeek } from '@/dev/testing/timesheets';

async function enterDuration(hours: string, minutes: string) {
  serveWeek({ allowed_actions: ['edit_entries'] });
  renderScreen(<EditEntryScreen weekId="week-1" entryId="entry-1" />);
  await userEvent.paste(await screen.findByLabelText('الساعات'), hours);
  await userEvent.paste(screen.getByLabelText('الدقائق'), minutes);
}

it.each([
  [false, /650.*يوم الاثنين 15 مارس/],
  [true, /650.*من الضمان الآن/],
])(
  'states the payout before approval (is_review_period_over: %s)',
  async (isOver, expectedText) => {
    serveWeek({ role: 'employer', allowed_actions: ['approve'], is_review_period_over: isOver });
    renderScreen(<WeekScreen weekId="week-1" />);

    await pressButton('اعتماد الساعات');

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

it('says when an unresolved query becomes a dispute', async () => {
  serveWeek({ status: 'queried', escalates_at: '2021-03-21T12:00:00Z' });

  renderScreen(<WeekScreen weekId="week-1" />);

  expect(await screen.findByText(/يُفتح نزاع في 21 مارس/)).toBeVisible();
});

it('reads a duration in Arabic digits', async () => {
  const recordBody = jest.fn();
  apiServer.use(
    http.put('/time-entries/{entry_id}', async ({ request, response }) => {
      recordBody(await request.json());
      return response(204).empty();
    }),
  );
  await enterDuration('٢', ' ١٥');

  await pressButton('حفظ التعديل');

  await screen.findByText('حُفظ التعديل');
  expect(recordBody).toHaveBeenCalledWith({ minutes: 135, note: 'ربط الإشعارات' });
});

it('refuses an empty duration', async () => {
  await enterDuration('0', '0');

  await pressButton('حفظ التعديل');

  expect(await screen.findByText('أدخل مدة لا تقل عن دقيقة.')).toBeVisible();
});
