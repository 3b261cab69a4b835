import { calculateRetryDelay } from './backoff';

test.each([
  [1, 5000, 6250],
  [2, 10_000, 12_500],
  [2000, 240_000, 300_000],
])('after %d failures the delay is between %d and %d ms', (failureCount, minMs, maxMs) => {
  const delayMs = calculateRetryDelay(failureCount);
  expect(delayMs).toBeGreaterThanOrEqual(minMs);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
});
