import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';
import { createSessionManager } from '@/services/session/sessionManager';

const CRASH_TIMEOUT_MS = 50;

/** One launch of the app on `device`. After it is killed, none of its pending writes reach storage. */
export function createAppProcess({ services }) {
  let isKilled = false;
  let pendingWriteCount = 0;
  let onWrite = () => undefined;

  function interceptWrites(store, methodNames) {
    const methods = methodNames.map((methodName) => [
      methodName,
      async (...args) => {
        pendingWriteCount += 1;
        await yieldToEventLoop();
        pendingWriteCount -= 1;
        onWrite();
        return isKilled ? new Promise(() => undefined) : store[methodName](...args);
      },
    ]);
    return { ...store, ...Object.fromEntries(methods) };
  }

  const sessions = createSessionManager({
    ...services,
    storage: interceptWrites(services.storage, ['setItem', 'multiSet', 'multiRemove']),
    secureStore: interceptWrites(services.secureStore, ['setItem']),
    documentFiles: interceptWrites(services.documentFiles, ['deleteFile']),
  });

  function kill() {
    isKilled = true;
    sessions.close();
  }

  /** Kills the process before the write that follows `writeCount` more, or after CRASH_TIMEOUT_MS. */
  async function killAfterWrites(writeCount) {
    let remainingCount = writeCount;
    const crash = new Promise((resolve) => {
      onWrite = () => {
        if (remainingCount-- === 0) resolve(kill());
      };
    });
    await Promise.race([crash, sleep(CRASH_TIMEOUT_MS)]);
    kill();
  }

  return { sessions, kill, killAfterWrites, hasPendingWrites: () => pendingWriteCount > 0 };
}
