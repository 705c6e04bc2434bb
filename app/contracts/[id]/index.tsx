import { useLocalSearchParams } from 'expo-router';

import { ContractScreen } from '@/components/contracts/contract-screen';

export default function ContractRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContractScreen contractId={id} />;
}
