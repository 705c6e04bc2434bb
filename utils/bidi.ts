import type { Direction } from '@/constants/locales';

const LETTERS: Record<Direction, RegExp> = {
  rtl: /[\u0621-\u064a\u066e-\u06d3]+/g,
  ltr: /[A-Za-z\u00c0-\u024f]+/g,
};
const DIRECTION_MARKS: Record<Direction, string> = { rtl: '\u200f', ltr: '\u200e' };
// Arabic prose often names tools in Latin script, so one Arabic word outweighs several Latin ones.
const ARABIC_WORD_WEIGHT = 3;

function countWords(text: string, direction: Direction): number {
  return text.match(LETTERS[direction])?.length ?? 0;
}

export function getOppositeDirection(direction: Direction): Direction {
  return direction === 'rtl' ? 'ltr' : 'rtl';
}

export function hasLetters(text: string, direction: Direction): boolean {
  return text.search(LETTERS[direction]) >= 0;
}

/** Returns the direction of the text's main language, or `fallback` when it has no letters. */
export function detectTextDirection(text: string, fallback: Direction): Direction {
  const arabicScore = countWords(text, 'rtl') * ARABIC_WORD_WEIGHT;
  const latinScore = countWords(text, 'ltr');
  if (arabicScore === 0 && latinScore === 0) return fallback;
  return arabicScore >= latinScore ? 'rtl' : 'ltr';
}

/**
 * Android ignores `writingDirection` and lets a paragraph's first letter decide, so a paragraph
 * that starts in the other script gets a direction mark.
 */
export function markParagraphs(text: string, direction: Direction): string {
  return text.replace(/^.+$/gm, (paragraph) => {
    const ownIndex = paragraph.search(LETTERS[direction]);
    const oppositeIndex = paragraph.search(LETTERS[getOppositeDirection(direction)]);
    const startsInOtherScript = oppositeIndex >= 0 && (ownIndex < 0 || oppositeIndex < ownIndex);
    return startsInOtherScript ? DIRECTION_MARKS[direction] + paragraph : paragraph;
  });
}

/** Keeps an amount, phone number, IBAN or timer left to right inside any sentence. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Keeps a name or title from reordering the sentence around it. */
export function isolateText(text: string, direction: Direction): string {
  return `${direction === 'rtl' ? '\u2067' : '\u2066'}${text}\u2069`;
}
