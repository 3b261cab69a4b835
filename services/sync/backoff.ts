const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;
const JITTER_RATIO = 0.25;

/** Doubles from 5 s to 5 min. The jitter keeps a fleet from retrying in step after an outage. */
export function calculateRetryDelay(failureCount: number): number {
  const delayMs = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS / (1 + JITTER_RATIO),
  );
  return delayMs * (1 + Math.random() * JITTER_RATIO);
}
