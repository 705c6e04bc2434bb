import { useLocalSearchParams } from 'expo-router';

import { StatementScreen } from '@/components/disputes/statement-screen';

export default function StatementRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StatementScreen disputeId={id} />;
}
