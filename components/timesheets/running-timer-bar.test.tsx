import { screen, waitFor } from '@testing-library/react-native';

import { RunningTimerBar } from '@/components/timesheets/running-timer-bar';
import { pressButton } from '@/dev/testing/controls';
import { getCurrentHref, renderScreen } from '@/dev/testing/render';
import { recordRenderedTexts } from '@/dev/testing/rendered-texts';
import { RUNNING_TIMER, serveTimer } from '@/dev/testing/timesheets';

const ELAPSED_TIME_PATTERN = /\d\d:\d\d:\d\d/;

it('re-renders only the elapsed time on a tick', async () => {
  serveTimer(RUNNING_TIMER);
  renderScreen(<RunningTimerBar />);
  await screen.findByText(ELAPSED_TIME_PATTERN);
  const getRenderedTexts = recordRenderedTexts();

  await waitFor(() => expect(getRenderedTexts()).not.toEqual([]));

  expect(getRenderedTexts().filter((text) => !ELAPSED_TIME_PATTERN.test(text))).toEqual([]);
});

it("opens the timer's contract", async () => {
  serveTimer(RUNNING_TIMER);
  renderScreen(<RunningTimerBar />);

  await pressButton(/المؤقّت يعمل في تطبيق التوصيل/);

  expect(getCurrentHref()).toBe('/contracts/contract-1');
});
