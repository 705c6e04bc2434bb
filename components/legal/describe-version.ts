import { i18n } from '@/i18n';
import { isolateLeftToRight } from '@/utils/bidi';

export function describeVersion(version: string): string {
  return i18n.t('legal.version', { version: isolateLeftToRight(version) });
}
