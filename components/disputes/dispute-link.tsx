import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

export function DisputeLink({ disputeId }: { disputeId: string }) {
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="shield-half-outline"
      label={t('disputes.view')}
      onPress={() => router.push({ pathname: '/disputes/[id]', params: { id: disputeId } })}
    />
  );
}
