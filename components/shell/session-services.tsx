import { useQuery } from '@tanstack/react-query';

import { useLocaleSync } from '@/components/account/use-locale-sync';
import { TermsUpdateSheet } from '@/components/legal/terms-update-sheet';
import { useLiveUpdates } from '@/hooks/use-live-updates';
import { getCurrentUserQuery } from '@/repositories/current-user-repository';

/** Work that runs for as long as one user is signed in, whichever screen is open. */
export function SessionServices() {
  useQuery(getCurrentUserQuery());
  useLocaleSync();
  useLiveUpdates();
  return <TermsUpdateSheet />;
}
