import { StyleSheet } from 'react-native';

import { SECOND_MS, useElapsedTime } from '@/components/timesheets/use-elapsed-time';
import { Text, type TextProps } from '@/components/ui/text';
import { formatSeconds } from '@/i18n/durations';
import type { RunningTimer } from '@/repositories/timesheet-repository';

type ElapsedTimeProps = TextProps & { timer: RunningTimer; clockOffsetMs: number };

/** The only component that re-renders every second. */
export function ElapsedTime({ timer, clockOffsetMs, ...textProps }: ElapsedTimeProps) {
  const interval = { start: timer.started_at, end: timer.stops_at, clockOffsetMs };
  const seconds = useElapsedTime(interval, SECOND_MS);

  return (
    <Text role="timer" {...textProps} style={styles.digits}>
      {formatSeconds(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
