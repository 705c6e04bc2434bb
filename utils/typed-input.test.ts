import {
  compactTypedText,
  isAmbiguousAmount,
  parseAmount,
  parseInteger,
} from '@/utils/typed-input';

it.each([
  ['٦٠٠', '600.00'],
  ['۶۰۰', '600.00'],
  ['١٢٫٥', '12.50'],
  ['١٬٢٣٤٫٥٠', '1234.50'],
  ['1,500', '1500.00'],
  ['12,5', '12.50'],
  ['1.234,50', '1234.50'],
  [' 1 500 ', '1500.00'],
  ['\u200f300', '300.00'],
  ['.5', '0.50'],
])('parses the amount %p as %p', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

it.each(['1.500', '-5', '1e3', '0', '', '0,500', '12.3456'])('refuses the amount %p', (text) => {
  expect(parseAmount(text)).toBeNull();
});

it('recognizes a dot before three digits as ambiguous', () => {
  expect(isAmbiguousAmount('١.٥٠٠')).toBe(true);
});

it.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '123 456'])('compacts the code %p', (text) => {
  expect(compactTypedText(text)).toBe('123456');
});

it.each([
  [' ١٠ ', 10],
  ['1.5', null],
])('parses the integer %p as %p', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});
