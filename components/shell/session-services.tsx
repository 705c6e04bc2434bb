import { useQuery } from '@tanstack/react-query';

import { getCurrentUserQuery } from '@/repositories/current-user-repository';

/** Work that runs for as long as one user is signed in, whichever screen is open. */
export function SessionServices() {
  useQuery(getCurrentUserQuery());
  return null;
}
