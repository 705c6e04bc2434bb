import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DisputeLink } from '@/components/disputes/dispute-link';
import { Button } from '@/components/ui/button';
import type { Week } from '@/repositories/timesheet-repository';

export function WeekDisputeAction({ week }: { week: Week }) {
  const { t } = useTranslation();
  if (week.dispute_id) return <DisputeLink disputeId={week.dispute_id} />;
  if (!week.allowed_actions.includes('dispute')) return null;
  return (
    <Button
      requiresNetwork
      variant="plain"
      label={t('disputes.open.title')}
      onPress={() => router.push({ pathname: '/weeks/[id]/dispute', params: { id: week.id } })}
    />
  );
}
