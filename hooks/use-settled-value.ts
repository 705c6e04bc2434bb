import { useEffect, useState } from 'react';

const DEFAULT_DELAY_MS = 300;

/** Returns `value` once it has stopped changing for `delayMs`. */
export function useSettledValue<Value>(value: Value, delayMs = DEFAULT_DELAY_MS): Value {
  const [settledValue, setSettledValue] = useState(value);

  useEffect(() => {
    const timeout = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);

  return settledValue;
}
