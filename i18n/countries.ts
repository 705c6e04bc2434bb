import { i18n } from '@/i18n';
import { common } from '@/i18n/ar/common';

export type Country = keyof typeof common.countries;

function isCountry(code: string): code is Country {
  return code in common.countries;
}

export const COUNTRIES = Object.keys(common.countries).filter(isCountry);

export function getCountryName(code: string): string {
  return isCountry(code) ? i18n.t(`common.countries.${code}`) : code;
}
