const cleanups = [];

/** Registers a function to run after the current test, in reverse order of registration. */
export function addCleanup(cleanup) {
  cleanups.unshift(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0)) await cleanup();
}
