import { useState } from 'react';

/** Latches `condition` at true, so that a refetch does not unmount an open form. */
export function useHasBeenTrue(condition: boolean): boolean {
  const [hasBeenTrue, setHasBeenTrue] = useState(condition);
  if (condition && !hasBeenTrue) setHasBeenTrue(true);
  return condition || hasBeenTrue;
}
