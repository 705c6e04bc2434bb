import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { describeMinutes } from '@/i18n/durations';
import { formatMoney, isCurrency } from '@/i18n/money';

export type ErrorDetail = Schemas['ErrorDetail'];

export function createErrorDetail(code: string): ErrorDetail {
  return { code, detail: '', attr: null, params: {} };
}

export class ApiError extends Error {
  override name = 'ApiError';
  /** The first detail's code. */
  readonly code: string;

  /** `status` is 0 when no reply arrived. */
  constructor(
    readonly status: number,
    readonly details: ErrorDetail[],
  ) {
    const code = details[0]?.code ?? 'error';
    super(`Request failed with status ${status} and code ${code}.`);
    this.code = code;
  }
}

export function createTransportError(code: 'network_unreachable' | 'request_timeout'): ApiError {
  return new ApiError(0, [createErrorDetail(code)]);
}

export function hasErrorCode(error: unknown, code: Schemas['ErrorCode']): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}

/** Whether the request's outcome is unknown, so that the same request may succeed later. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}

function formatParameter(name: string, value: unknown, currency: unknown): unknown {
  if (name.endsWith('amount') && isCurrency(currency)) return formatMoney(String(value), currency);
  if (name.endsWith('_minutes')) return describeMinutes(Number(value));
  return name.endsWith('date') ? formatDate(String(value)) : value;
}

function describeRetryDelay(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 60
    ? i18n.t('common.retryAfter.minutes', { count: minutes })
    : i18n.t('common.retryAfter.hours', { count: Math.ceil(minutes / 60) });
}

export function describeErrorDetail({ code, params }: ErrorDetail): string {
  if (code === 'throttled' && params.seconds) return describeRetryDelay(Number(params.seconds));
  const values = Object.entries(params).map(([name, value]) => [
    name,
    formatParameter(name, value, params.currency),
  ]);
  return i18n.t(code, {
    ns: 'errors',
    defaultValue: i18n.t('common.errors.error'),
    replace: Object.fromEntries(values),
  });
}

/** Returns the text that tells the user what happened, in their language. */
export function describeError(error: unknown): string {
  const detail = error instanceof ApiError ? error.details[0] : undefined;
  return describeErrorDetail(detail ?? createErrorDetail('error'));
}
