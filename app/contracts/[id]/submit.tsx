import { useLocalSearchParams } from 'expo-router';

import { SubmitWorkScreen } from '@/components/contracts/submit-work-screen';

export default function SubmitWorkRoute() {
  const { id, milestoneId } = useLocalSearchParams<{ id: string; milestoneId: string }>();
  return <SubmitWorkScreen contractId={id} milestoneId={milestoneId} />;
}
