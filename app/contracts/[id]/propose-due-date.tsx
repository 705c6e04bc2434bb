import { useLocalSearchParams } from 'expo-router';

import { ProposeDueDateScreen } from '@/components/contracts/propose-due-date-screen';

export default function ProposeDueDateRoute() {
  const { id, milestoneId } = useLocalSearchParams<{ id: string; milestoneId: string }>();
  return <ProposeDueDateScreen contractId={id} milestoneId={milestoneId} />;
}
