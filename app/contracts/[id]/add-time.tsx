import { useLocalSearchParams } from 'expo-router';

import { AddTimeScreen } from '@/components/timesheets/add-time-screen';

export default function AddTimeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AddTimeScreen contractId={id} />;
}
