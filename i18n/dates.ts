// date-fns gives Gregorian dates and Latin digits on every runtime; Intl's `ar` does not.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { getLocale, i18n } from '@/i18n';

/** A Date, an ISO 8601 time, or a calendar date such as "2027-01-20". */
type DateInput = Date | string;

const DATE_LOCALES = { ar, en: enGB };
const MAX_RELATIVE_DAYS = 30;

function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : value;
}

export function formatDatePattern(value: DateInput, pattern: string): string {
  return format(parseDate(value), pattern, { locale: DATE_LOCALES[getLocale()] });
}

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatDate(value: DateInput): string {
  return formatDatePattern(value, isThisYear(parseDate(value)) ? 'd MMMM' : 'd MMMM yyyy');
}

export function formatMonth(value: DateInput): string {
  return formatDatePattern(value, 'MMMM yyyy');
}

export function formatTime(value: DateInput): string {
  return formatDatePattern(value, 'h:mm a');
}

export function formatDateTime(value: DateInput): string {
  return i18n.t('common.time.dateAndTime', { date: formatDate(value), time: formatTime(value) });
}

export function formatDay(value: DateInput): string {
  if (isToday(parseDate(value))) return i18n.t('common.time.today');
  if (isYesterday(parseDate(value))) return i18n.t('common.time.yesterday');
  return formatDate(value);
}

export function formatTimeAgo(value: DateInput, maxRelativeDays = MAX_RELATIVE_DAYS): string {
  const minutes = differenceInMinutes(new Date(), parseDate(value));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return i18n.t('common.time.now');
  if (hours < 1) return i18n.t('common.time.minutesAgo', { count: minutes });
  if (days < 1) return i18n.t('common.time.hoursAgo', { count: hours });
  if (days <= maxRelativeDays) return i18n.t('common.time.daysAgo', { count: days });
  return formatDate(value);
}
