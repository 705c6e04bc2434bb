import { detectTextDirection, markParagraphs } from '@/utils/bidi';

it.each([
  ['React Native مطوّر', 'rtl'],
  ['Brand designer based in الرياض since 2019', 'ltr'],
])('detects %p as %s', (text, expected) => {
  expect(detectTextDirection(text, 'ltr')).toBe(expected);
});

it('uses the fallback direction for text without letters', () => {
  expect(detectTextDirection('300', 'rtl')).toBe('rtl');
});

it('marks only the paragraphs that start in the other script', () => {
  expect(markParagraphs('React مطوّر\nللمتاجر', 'rtl')).toBe('\u200fReact مطوّر\nللمتاجر');
});
