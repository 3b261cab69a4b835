import { getOutboxItems } from '@/test/support/testRuntime';
import { waitUntil } from '@/test/support/waitUntil';

const TIMER_STEP_MS = 5000;

function hasPendingIo({ network, appProcess }) {
  return network.pendingRequests.size > 0 || appProcess.hasPendingWrites();
}

/** Advances the app's timers whenever no I/O is pending, until `isDone` returns true. */
function advanceTimersUntil({ clients }, isDone) {
  return waitUntil(async () => {
    if (clients.some(hasPendingIo)) return false;
    if (await isDone()) return true;
    jest.advanceTimersByTime(TIMER_STEP_MS);
    return false;
  });
}

async function discardRefusedItems({ clients, refusedItems }) {
  for (const { name, session } of clients) {
    for (const { id, entity, failure } of getOutboxItems(session).filter((item) => item.failure)) {
      refusedItems.push({ clientName: name, id, entity, ...failure });
      await session.outbox.remove(id);
    }
  }
}

/**
 * Ends the faults and waits for every outbox to drain. Dead sockets stay dead and nothing calls
 * syncNow, so a lost wake-up in the app ends in a timeout.
 */
export async function drainOutboxes(simulation) {
  for (const { device, network } of simulation.clients) {
    network.faultNames = [];
    device.setOffline(false);
  }
  await advanceTimersUntil(simulation, async () => {
    await discardRefusedItems(simulation);
    return simulation.clients.every(({ session }) => getOutboxItems(session).length === 0);
  });
}

/** Advances the app's timers until `runAssertion` passes. On a timeout, throws its error. */
export function waitForAssertion(simulation, runAssertion) {
  function isPassing() {
    try {
      runAssertion();
      return true;
    } catch {
      return false;
    }
  }
  return advanceTimersUntil(simulation, isPassing).catch(runAssertion);
}
