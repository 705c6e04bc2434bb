import { getLocales } from 'expo-localization';

import { COUNTRIES, type Country } from '@/i18n/countries';

export const CALLING_CODES: Record<Country, string> = {
  SA: '+966',
  EG: '+20',
  AE: '+971',
  KW: '+965',
  QA: '+974',
  BH: '+973',
  OM: '+968',
  JO: '+962',
  PS: '+970',
  LB: '+961',
  SY: '+963',
  IQ: '+964',
  YE: '+967',
  SD: '+249',
  LY: '+218',
  TN: '+216',
  DZ: '+213',
  MA: '+212',
  MR: '+222',
};

/** The device's region if COUNTRIES contains it, else Saudi Arabia. */
export function getDefaultCountry(): string {
  const [{ regionCode }] = getLocales();
  return COUNTRIES.find((country) => country === regionCode) ?? 'SA';
}
