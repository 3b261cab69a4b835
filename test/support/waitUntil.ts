import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

/** Polls until `getValue` returns something truthy, and returns that. Unaffected by fake timers. */
export async function waitUntil(getValue) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${WAIT_TIMEOUT_MS} ms: ${getValue}`);
}
