import { useLocalSearchParams } from 'expo-router';

import { WeekScreen } from '@/components/timesheets/week-screen';

export default function WeekRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WeekScreen weekId={id} />;
}
