import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DeliveryStatus } from '@/components/chat/timeline';
import { Icon, type IconName } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  queued: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
};

export function StatusMark({ status, color }: { status: DeliveryStatus; color: ColorName }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
      <Icon name={STATUS_ICONS[status]} size="sm" color={status === 'failed' ? 'danger' : color} />
    </View>
  );
}
