import { useLocalSearchParams } from 'expo-router';

import { CaseScreen } from '@/components/agent/case-screen';

export default function CaseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CaseScreen caseId={id} />;
}
