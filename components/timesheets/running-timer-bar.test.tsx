import { screen, waitFor } from '@testing-library/react-native';

import { RunningTimerBar } from '@/components/timesheets/running-timer-bar';
import { renderScreen } from '@/dev/testing/render';
import { recordRenderedTexts } from '@/dev/testing/rendered-texts';
import { RUNNING_TIMER, serveTimer } from '@/dev/testing/timesheets';

const READING = /\d\d:\d\d:\d\d/;

it('re-renders only the digits on a tick', async () => {
  serveTimer(RUNNING_TIMER);
  renderScreen(<RunningTimerBar />);
  await screen.findByText(READING);
  const getRenderedTexts = recordRenderedTexts();

  await waitFor(() => expect(getRenderedTexts()).not.toEqual([]));

  expect(getRenderedTexts().filter((text) => !READING.test(text))).toEqual([]);
});
