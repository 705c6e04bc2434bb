import { useLocalSearchParams } from 'expo-router';

import { RequestCancellationScreen } from '@/components/contracts/reason-screens';

export default function RequestCancellationRoute() {
  const { id, milestoneId } = useLocalSearchParams<{ id: string; milestoneId: string }>();
  return <RequestCancellationScreen contractId={id} milestoneId={milestoneId} />;
}
