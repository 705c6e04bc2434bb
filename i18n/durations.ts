import { i18n } from '@/i18n';
import { isolateLeftToRight } from '@/utils/bidi';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats 465 as "7:45". */
export function formatMinutes(minutes: number): string {
  return isolateLeftToRight(`${Math.floor(minutes / 60)}:${padNumber(minutes % 60)}`);
}

/** Formats 4542 as "01:15:42". */
export function formatSeconds(seconds: number): string {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return isolateLeftToRight(parts.map(padNumber).join(':'));
}

/** Formats 90 as "1 hour 30 minutes". The Arabic suits an object or follows a preposition. */
export function describeMinutes(totalMinutes: number): string {
  const hours = i18n.t('timesheets.duration.hours', { count: Math.floor(totalMinutes / 60) });
  const minutes = i18n.t('timesheets.duration.minutes', { count: totalMinutes % 60 });
  if (totalMinutes < 60) return minutes;
  return totalMinutes % 60 === 0 ? hours : i18n.t('timesheets.duration.both', { hours, minutes });
}
