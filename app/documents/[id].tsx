import { useLocalSearchParams } from 'expo-router';

import { DocumentScreen } from '@/components/documents/document-screen';

export default function DocumentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DocumentScreen documentId={id} />;
}
