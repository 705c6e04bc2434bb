import { useLocalSearchParams } from 'expo-router';

import { LegalPageScreen } from '@/components/legal/legal-page-screen';

export default function LegalPageRoute() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return <LegalPageScreen slug={slug} />;
}
