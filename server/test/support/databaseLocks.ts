import { vi } from 'vitest';

async function findBlockedPid(db) {
  const { rows } = await db.execute(
    'select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
  );
  return rows[0]?.pid;
}

/** Returns the process id of a connection that waits for a lock held by the transaction `db`. */
export function waitForBlockedPid(db) {
  return vi.waitUntil(() => findBlockedPid(db), { timeout: 10_000 });
}
