import { useLocalSearchParams } from 'expo-router';

import { OpenDisputeScreen } from '@/components/disputes/open-dispute-screen';

export default function DisputeMilestoneRoute() {
  const { milestoneId } = useLocalSearchParams<{ milestoneId: string }>();
  return <OpenDisputeScreen subject={{ kind: 'milestone', id: milestoneId }} />;
}
