export const LOCALES = ['ar', 'en'] as const;

export type Locale = (typeof LOCALES)[number];
export type Direction = 'rtl' | 'ltr';

export const DEFAULT_LOCALE: Locale = 'ar';

export const LOCALE_DIRECTIONS: Record<Locale, Direction> = { ar: 'rtl', en: 'ltr' };
