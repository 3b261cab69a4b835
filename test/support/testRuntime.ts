import { createRuntime } from '@/services/runtime';
import { addCleanup } from './cleanups';
import { signInThroughApi } from './testCompany';
import { createTestDevice } from './testDevice';
import { waitUntil } from './waitUntil';

/** Starts the app's runtime on `device` with no view, as a cold start does. */
export async function startRuntime(device) {
  const runtime = createRuntime(device.services);
  addCleanup(runtime.sessions.close);
  return { device, runtime, session: await runtime.sessions.restore() };
}

/** Starts a runtime, signs `user` in, and waits until the first sync and the socket are up. */
export async function startSignedInRuntime(user, device = createTestDevice()) {
  const { runtime } = await startRuntime(device);
  await runtime.sessions.begin(await signInThroughApi(user));
  const { session } = runtime.sessions.store.getState();
  await waitUntil(() => session.syncStatusStore.getState().isLive);
  return { device, runtime, session };
}

export function restartRuntime({ device, runtime }) {
  runtime.sessions.close();
  return startRuntime(device);
}

export function getRecords(session) {
  return session.recordsStore.getState().records;
}

export function getOutboxItems(session) {
  return session.outbox.store.getState().items;
}

export function waitUntilSynced(session) {
  return waitUntil(() => getOutboxItems(session).length === 0);
}
