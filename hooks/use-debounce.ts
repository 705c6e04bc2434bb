import { useEffect, useState } from 'react';

const DEFAULT_DELAY_MS = 300;

/** Returns `value` once it has stopped changing for `delayMs`. */
export function useDebounce<Value>(value: Value, delayMs = DEFAULT_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);

  return debouncedValue;
}
