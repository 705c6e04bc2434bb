import { i18n } from '@/i18n';
import { getCountryName } from '@/i18n/countries';
import { formatMonth } from '@/i18n/dates';

export function describeMembership(country: string, registeredAt: string): string {
  const memberSince = i18n.t('account.memberSince', { month: formatMonth(registeredAt) });
  return `${getCountryName(country)} · ${memberSince}`;
}
