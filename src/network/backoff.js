const INITIAL_DELAY_MILLISECONDS = 1_000;
const MAX_DELAY_MILLISECONDS = 60_000;

/** Returns the delay after `failureCount` consecutive failures. Jitter spreads out phones that failed together. */
export function getBackoffMilliseconds(failureCount) {
  const delay = Math.min(MAX_DELAY_MILLISECONDS, INITIAL_DELAY_MILLISECONDS * 2 ** (failureCount - 1));
  return delay * (0.5 + Math.random() / 2);
}
