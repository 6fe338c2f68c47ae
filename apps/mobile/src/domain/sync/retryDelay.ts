const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000];
const MAX_RETRY_DELAY_MS = 120_000;

/** `failureCount` counts consecutive failed syncs, from 1. */
export function getRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}
