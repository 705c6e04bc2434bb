import { useLocalSearchParams } from 'expo-router';

import { ProposeMilestoneScreen } from '@/components/contracts/propose-milestone-screen';

export default function ProposeMilestoneRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProposeMilestoneScreen contractId={id} />;
}
