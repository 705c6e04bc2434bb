// Hermes lacks Intl.PluralRules, without which i18next picks "other" for every count.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LOCALE, LOCALE_DIRECTIONS, type Locale } from '@/constants/locales';
import { resources } from '@/i18n/resources';
import { detectTextDirection, getOppositeDirection, hasLetters, isolateText } from '@/utils/bidi';

export const i18n = createInstance();

export function getLocale(): Locale {
  return i18n.language === 'en' ? 'en' : 'ar';
}

function isolateForeignValue(value: string): string {
  const direction = LOCALE_DIRECTIONS[getLocale()];
  if (!hasLetters(value, getOppositeDirection(direction))) return value;
  return isolateText(value, detectTextDirection(value, direction));
}

void i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LOCALE,
  fallbackLng: DEFAULT_LOCALE,
  initAsync: false,
  interpolation: { escape: isolateForeignValue },
});
