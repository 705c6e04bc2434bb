import { i18n } from '@/i18n';

// What the server stores in place of a deleted account's name and texts (core/erased_texts.py).
const TRANSLATION_KEYS = new Map<unknown, 'privacy.erased.name' | 'privacy.erased.text'>([
  ['[erased_name]', 'privacy.erased.name'],
  ['[erased_text]', 'privacy.erased.text'],
]);

/** Translates those values anywhere in a parsed reply, in place, so that no screen has to. */
export function translateErasedTexts(data: unknown): void {
  if (typeof data !== 'object' || data === null) return;
  for (const [property, value] of Object.entries(data)) {
    const translationKey = TRANSLATION_KEYS.get(value);
    if (translationKey) Reflect.set(data, property, i18n.t(translationKey));
    else translateErasedTexts(value);
  }
}
