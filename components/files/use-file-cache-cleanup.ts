import { useEffect } from 'react';

import { getAdapters } from '@/adapters/registry';
import { getSessionUser, subscribeToUserChange } from '@/api/session';

/** Deletes cached files when the signed-in user changes. */
export function useFileCacheCleanup(): void {
  useEffect(() => {
    const { files, crashReporter } = getAdapters();
    const clearCache = () => void files.clearCache().catch(crashReporter.reportError);
    // The evidence that an agent downloads lasts only until the app's next start.
    if (getSessionUser()?.is_agent) clearCache();
    return subscribeToUserChange(clearCache);
  }, []);
}
