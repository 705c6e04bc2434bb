import { screen } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { AddTimeScreen } from '@/components/timesheets/add-time-screen';
import { renderScreen } from '@/dev/testing/render';
import { serveTimesheet } from '@/dev/testing/timesheets';
import { getTimesheetQuery } from '@/repositories/timesheet-repository';

const DAY_MS = 24 * 60 * 60 * 1000;

it("defaults to the server's current day when the timesheet was cached a day earlier", async () => {
  serveTimesheet();
  const query = getTimesheetQuery('contract-1');
  const timesheet = await queryClient.fetchQuery(query);
  const clockOffsetMs = timesheet.clockOffsetMs + DAY_MS;
  queryClient.setQueryData(query.queryKey, { ...timesheet, clockOffsetMs });

  renderScreen(<AddTimeScreen contractId="contract-1" />);

  expect(await screen.findByText('11 مارس 2021')).toBeVisible();
});
