/**
 * Returns a function that runs `task` one at a time. Calls made during a run share one further
 * run, so every caller's promise covers a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  let isRunRequested = false;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRunRequested) {
        isRunRequested = false;
        await task();
      }
    } finally {
      currentRun = null;
    }
  }

  return () => {
    isRunRequested = true;
    currentRun ??= runWhileRequested();
    return currentRun;
  };
}
