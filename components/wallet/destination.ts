import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/icon';
import { i18n } from '@/i18n';

type DestinationDescription = { icon: IconName; title: string; subtitle: string };

export function describeDestination(method: Schemas['PayoutDestination']): DestinationDescription {
  const subtitle = i18n.t('payoutMethods.endingIn', { digits: method.last_digits });
  if (!method.provider) {
    return { icon: 'business-outline', title: i18n.t('payoutMethods.kinds.iban'), subtitle };
  }
  const title = i18n.t(`payoutMethods.providers.${method.provider}`);
  return { icon: 'phone-portrait-outline', title, subtitle };
}
