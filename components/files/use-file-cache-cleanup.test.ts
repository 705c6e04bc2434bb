import { renderHook } from '@testing-library/react-native';

import { getAdapters } from '@/adapters/registry';
import { clearSession } from '@/api/session';
import { useFileCacheCleanup } from '@/components/files/use-file-cache-cleanup';
import { signInUser } from '@/dev/testing/render';
import { createUser } from '@/dev/testing/users';

it('clears cached files at sign-out', async () => {
  signInUser();
  renderHook(useFileCacheCleanup);

  await clearSession();

  expect(getAdapters().files.clearCache).toHaveBeenCalledTimes(1);
});

it.each([
  [true, 1],
  [false, 0],
])('with is_agent %s, clears cached files %i times at startup', (isAgent, expectedCount) => {
  signInUser(createUser({ is_agent: isAgent }));

  renderHook(useFileCacheCleanup);

  expect(getAdapters().files.clearCache).toHaveBeenCalledTimes(expectedCount);
});
