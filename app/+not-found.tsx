import { Screen } from '@/components/ui/screen';
import { NotFoundState } from '@/components/ui/state-message';

export default function NotFoundRoute() {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
