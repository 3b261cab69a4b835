const cleanups = [];

/** Registers a function to run after the current test, in reverse order of registration. */
export function addCleanup(cleanup) {
  cleanups.unshift(cleanup);
}

/** Registers a function to run after every cleanup that `addCleanup` has registered. */
export function addFinalCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0)) await cleanup();
}
