import { getLocale, i18n } from '@/i18n';
import { common } from '@/i18n/ar/common';
import { formatAmount, type AmountStyle } from '@/utils/amounts';
import { isolateLeftToRight } from '@/utils/bidi';

export type Currency = keyof typeof common.currencySymbols;

export function isCurrency(value: unknown): value is Currency {
  return typeof value === 'string' && value in common.currencySymbols;
}

export function getCurrencySymbol(currency: Currency): string {
  return i18n.t(`common.currencySymbols.${currency}`);
}

function appendCurrency(digits: string, currency: Currency): string {
  const isolatedDigits = getLocale() === 'ar' ? isolateLeftToRight(digits) : digits;
  return `${isolatedDigits}\u00a0${getCurrencySymbol(currency)}`;
}

export function formatMoney(amount: string, currency: Currency, style?: AmountStyle): string {
  return appendCurrency(formatAmount(amount, style), currency);
}

export function formatMoneyRange(min: string, max: string, currency: Currency): string {
  if (min === max) return formatMoney(min, currency);
  return appendCurrency(`${formatAmount(min)} – ${formatAmount(max)}`, currency);
}

/** Formats a rate such as "0.1000" as "10%". */
export function formatPercent(rate: string): string {
  return isolateLeftToRight(`${Number((Number(rate) * 100).toFixed(2))}%`);
}
