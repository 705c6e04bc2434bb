import { useState } from 'react';

/** Stays true once `condition` was. An open form then survives a refetch that would replace it. */
export function useHasBeenTrue(condition: boolean): boolean {
  const [hasBeenTrue, setHasBeenTrue] = useState(condition);
  if (condition && !hasBeenTrue) setHasBeenTrue(true);
  return condition || hasBeenTrue;
}
