const initialDelayMs = 1_000;
const maxDelayMs = 60_000;

/** Returns an exponential, capped delay. Jitter keeps phones from retrying at the same moment. */
export function computeBackoffMs(failureCount: number): number {
  const delayMs = Math.min(maxDelayMs, initialDelayMs * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
