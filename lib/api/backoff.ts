const BASE_DELAY_MS = 2_000;
const MAX_DELAY_MS = 30_000;

/**
 * Returns the delay before a retry: exponential in retryCount, capped, and randomized within its
 * upper half so that the phones that lost the server together do not return together.
 */
export function calculateRetryDelay(retryCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs / 2 + (Math.random() * delayMs) / 2;
}
