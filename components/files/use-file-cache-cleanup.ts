import { useEffect } from 'react';

import { getAdapters } from '@/adapters/registry';
import { subscribeToUserChange } from '@/api/session';

/** The next account on this phone finds none of the previous one's files. */
export function useFileCacheCleanup(): void {
  useEffect(() => {
    const { files, crashReporter } = getAdapters();
    return subscribeToUserChange(() => void files.clearCache().catch(crashReporter.reportError));
  }, []);
}
