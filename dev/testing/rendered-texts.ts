import * as bidi from '@/utils/bidi';

/** Returns a getter of the string of every Text render from now on, one entry per render. */
export function recordRenderedTexts(): () => string[] {
  const markParagraphs = jest.spyOn(bidi, 'markParagraphs').mockClear();
  return () => markParagraphs.mock.calls.map(([text]) => text);
}
