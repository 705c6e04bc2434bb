import { renderHook } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { clearSession } from '@/api/session';
import { useFileCacheCleanup } from '@/components/files/use-file-cache-cleanup';
import { signInUser } from '@/dev/testing/render';

it('clears cached files at sign-out', async () => {
  signInUser();
  renderHook(useFileCacheCleanup);

  await clearSession();

  expect(getAdapters().files.clearCache).toHaveBeenCalledTimes(1);
});
