import { randomUUID } from 'expo-crypto';
import { useCallback, useRef } from 'react';

import { isRetryableError } from '@/api/errors';

type SendWithKey = <Data>(send: (idempotencyKey: string) => Promise<Data>) => Promise<Data>;

/** Gives a money request a key that stays the same until the server has answered it. */
export function useIdempotencyKey(): SendWithKey {
  const keyRef = useRef<string | null>(null);

  return useCallback(async (send) => {
    keyRef.current ??= randomUUID();
    try {
      const data = await send(keyRef.current);
      keyRef.current = null;
      return data;
    } catch (error) {
      if (!isRetryableError(error)) keyRef.current = null;
      throw error;
    }
  }, []);
}
