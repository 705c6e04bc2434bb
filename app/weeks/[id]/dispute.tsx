import { useLocalSearchParams } from 'expo-router';

import { OpenDisputeScreen } from '@/components/disputes/open-dispute-screen';

export default function DisputeWeekRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OpenDisputeScreen subject={{ kind: 'week', id }} />;
}
