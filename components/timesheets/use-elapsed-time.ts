import { useFocusedSnapshot } from '@/hooks/use-focused-snapshot';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

// Shorter than a second, so that a late callback never skips a displayed value.
const POLL_INTERVAL_MS = 250;

type Interval = { start: string; end: string; clockOffsetMs: number };

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

export function getServerTime(clockOffsetMs: number): number {
  return Date.now() + clockOffsetMs;
}

export function getElapsedMs({ start, end, clockOffsetMs }: Interval): number {
  return Math.max(Math.min(getServerTime(clockOffsetMs), Date.parse(end)) - Date.parse(start), 0);
}

/** The whole units of `interval` that have passed. The caller re-renders only when they change. */
export function useElapsedTime(interval: Interval | null, unitMs: number): number {
  return useFocusedSnapshot(interval && subscribeToClock, () =>
    interval ? Math.floor(getElapsedMs(interval) / unitMs) : 0,
  );
}
