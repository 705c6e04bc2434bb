import { TabScreen } from '@/components/ui/screen';
import { useCurrentUser } from '@/hooks/use-session';

export function HomeScreen() {
  return <TabScreen title={useCurrentUser().name} />;
}
