import { useLocalSearchParams } from 'expo-router';

import { PreviousWeeksScreen } from '@/components/timesheets/previous-weeks-screen';

export default function PreviousWeeksRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PreviousWeeksScreen contractId={id} />;
}
