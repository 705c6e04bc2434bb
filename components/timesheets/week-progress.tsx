import { useTranslation } from 'react-i18next';

import { MINUTE_MS, useElapsedTime } from '@/components/timesheets/use-elapsed-time';
import { Column, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { describeMinutes, formatMinutes } from '@/i18n/durations';
import type { Timesheet } from '@/repositories/timesheet-repository';

/** The week's minutes, with those of a running timer, against its cap. */
export function WeekProgress({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation();
  const { timer, clockOffsetMs, cap_minutes: capMinutes } = timesheet;
  const interval = timer && { start: timer.unlogged_since, end: timer.stops_at, clockOffsetMs };
  const timerMinutes = useElapsedTime(interval, MINUTE_MS);
  const loggedMinutes = Math.min(timesheet.current_week.minutes + timerMinutes, capMinutes);
  const loggedText = t('timesheets.progress.logged', {
    logged: formatMinutes(loggedMinutes),
    cap: describeMinutes(capMinutes),
  });

  return (
    <Column gap="sm">
      <ProgressBar
        label={loggedText}
        segments={[
          { value: loggedMinutes, color: 'primary' },
          { value: capMinutes - loggedMinutes, color: 'divider' },
        ]}
      />
      <Row wraps justify="space-between">
        <Text variant="caption" color="secondary">
          {loggedText}
        </Text>
        <Text variant="caption" color="secondary">
          {t('timesheets.progress.remaining', { time: formatMinutes(capMinutes - loggedMinutes) })}
        </Text>
      </Row>
    </Column>
  );
}
