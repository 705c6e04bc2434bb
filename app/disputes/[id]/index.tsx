import { useLocalSearchParams } from 'expo-router';

import { DisputeScreen } from '@/components/disputes/dispute-screen';

export default function DisputeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DisputeScreen disputeId={id} />;
}
