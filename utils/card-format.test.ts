import { formatCardExpiry, formatCardNumber } from '@/utils/card-format';

it.each(['4201320111111010', '4201-3201-1111-1010', ' ٤٢٠١ ٣٢٠١ ١١١١ ١٠١٠\u200f'])(
  'groups card number %j in fours with no-break spaces',
  (text) => {
    expect(formatCardNumber(text)).toBe('4201\u00a03201\u00a01111\u00a01010');
  },
);

it('adds no separator after the last group, so that backspace deletes a digit', () => {
  expect(formatCardNumber('4201\u00a0')).toBe('4201');
});

it.each([
  ['1', '1'],
  ['3', '03'],
  ['12/', '12'],
  ['122', '12/2'],
  ['1/29', '01/29'],
  ['3/29', '03/29'],
  ['٠٨٢٩', '08/29'],
  ['08 / 2029', '08/2029'],
])('formats expiry %j as %j', (text, expected) => {
  expect(formatCardExpiry(text)).toBe(expected);
});
