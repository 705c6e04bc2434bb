import { useEffect } from 'react';

import { getSessionUser } from '@/api/session';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocale } from '@/hooks/use-locale';
import { updateAccount } from '@/repositories/account-repository';

/**
 * Saves the app's language to the account, whose email, SMS and push messages follow it.
 * After a failure, the next start or reconnection tries again.
 */
export function useLocaleSync(): void {
  const locale = useLocale();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline && getSessionUser()?.locale !== locale) {
      updateAccount({ locale }).catch(() => undefined);
    }
  }, [locale, isOnline]);
}
