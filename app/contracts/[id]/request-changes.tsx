import { useLocalSearchParams } from 'expo-router';

import { RequestChangesScreen } from '@/components/contracts/reason-screens';

export default function RequestChangesRoute() {
  const { id, milestoneId } = useLocalSearchParams<{ id: string; milestoneId: string }>();
  return <RequestChangesScreen contractId={id} milestoneId={milestoneId} />;
}
