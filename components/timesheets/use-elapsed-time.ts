import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

// Shorter than a second, so that a late callback never skips a displayed value.
const POLL_INTERVAL_MS = 250;

type Interval = { start: string; end: string; clockOffsetMs: number };

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

export function getElapsedMs({ start, end, clockOffsetMs }: Interval): number {
  const serverNow = Date.now() + clockOffsetMs;
  return Math.max(Math.min(serverNow, Date.parse(end)) - Date.parse(start), 0);
}

/** The whole units of `interval` that have passed. The caller re-renders only when they change. */
export function useElapsedTime(interval: Interval | null, unitMs: number): number {
  const isTicking = useIsFocused() && interval !== null;
  return useSyncExternalStore(isTicking ? subscribeToClock : subscribeToNothing, () =>
    interval ? Math.floor(getElapsedMs(interval) / unitMs) : 0,
  );
}
