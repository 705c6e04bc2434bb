const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

const DECIMAL_POINT_AMOUNT = /^(\d*|[1-9]\d{0,2}(?:[ ,]\d{3})+)(?:\.(\d{0,2}))?$/;
const DECIMAL_COMMA_AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[ .]\d{3})+),(\d{1,2})$/;
const AMBIGUOUS_AMOUNT = /^\d{1,3}\.\d{3}$/;

/** Maps Arabic digits to ASCII, drops invisible characters and collapses whitespace. */
export function normalizeTypedText(text: string): string {
  return (
    text
      .replace(INVISIBLE_CHARACTERS, '')
      // Both Arabic digit ranges start at a multiple of 16.
      .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Normalizes a code, card number or IBAN, whose spaces and hyphens carry no meaning. */
export function compactTypedText(text: string): string {
  return normalizeTypedText(text).replace(/[ -]/g, '');
}

function normalizeAmountText(text: string): string {
  return normalizeTypedText(text).replace(/٫/g, '.').replace(/٬/g, ' ').replace(/،/g, ',');
}

export function isAmbiguousAmount(text: string): boolean {
  return AMBIGUOUS_AMOUNT.test(normalizeAmountText(text));
}

/** Returns a positive decimal string with two places, or null when `text` is not one. */
export function parseAmount(text: string): string | null {
  const normalizedText = normalizeAmountText(text);
  const match =
    DECIMAL_POINT_AMOUNT.exec(normalizedText) ?? DECIMAL_COMMA_AMOUNT.exec(normalizedText);
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  const amount = `${whole.replace(/\D/g, '').replace(/^0+/, '') || '0'}.${fraction.padEnd(2, '0')}`;
  return amount === '0.00' ? null : amount;
}

export function parseInteger(text: string): number | null {
  const normalizedText = normalizeTypedText(text);
  return /^\d+$/.test(normalizedText) ? Number(normalizedText) : null;
}
