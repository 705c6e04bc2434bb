import { normalizeTypedText } from '@/utils/typed-input';

// In a right-to-left layout, an ordinary space between digit groups reverses their order.
const GROUP_SEPARATOR = '\u00a0';

export function extractDigits(text: string): string {
  return normalizeTypedText(text).replace(/\D/g, '');
}

export function formatCardNumber(text: string): string {
  return extractDigits(text).replace(/\d{4}(?=\d)/g, `$&${GROUP_SEPARATOR}`);
}

/** Formats a partly or fully typed expiry as MM/YY, or MM/YYYY when the year has four digits. */
export function formatCardExpiry(text: string): string {
  const paddedText = normalizeTypedText(text).replace(/^(1(?= ?[/.-])|[2-9])/, '0$1');
  return extractDigits(paddedText).replace(/^\d{2}(?=\d)/, '$&/');
}
