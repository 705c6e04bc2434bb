import { i18n } from '@/i18n';
import { formatDate, formatTimeAgo } from '@/i18n/dates';
import { formatMoney } from '@/i18n/money';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));

it.each([
  [1, 'منذ دقيقة'],
  [2, 'منذ دقيقتين'],
  [3, 'منذ 3 دقائق'],
  [11, 'منذ 11 دقيقة'],
  [120, 'منذ ساعتين'],
])('describes %d minutes ago with the right Arabic plural', (minutes, expected) => {
  expect(formatTimeAgo(new Date(Date.now() - minutes * 60_000))).toBe(expected);
});

it.each([
  ['2027-01-20', '20 يناير'],
  ['2026-12-31', '31 ديسمبر 2026'],
])('formats %s as a Gregorian date with Latin digits', (date, expected) => {
  expect(formatDate(date)).toBe(expected);
});

it.each([
  ['4320.00', '\u20664,320\u2069\u00a0ر.س'],
  ['307.50', '\u2066307.50\u2069\u00a0ر.س'],
  ['-30.00', '\u2066−30\u2069\u00a0ر.س'],
])('keeps the amount %s left to right in Arabic', (amount, expected) => {
  expect(formatMoney(amount, 'SAR')).toBe(expected);
});

it('isolates a Latin name inside an Arabic sentence', () => {
  expect(i18n.t('common.actions.remove', { name: 'C++' })).toBe('إزالة \u2066C++\u2069');
});
