const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Doubles with each failure. The jitter keeps phones from retrying together after an outage. */
export function getBackoffDelay(failureCount: number): number {
  const upperBound = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return (upperBound * (1 + Math.random())) / 2;
}
