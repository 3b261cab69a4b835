import { setTimeout as sleep } from 'node:timers/promises';
import type { Dependencies } from '../../dependencies.ts';
import { describeError } from '../../logging.ts';
import type { Position } from '../positions/schemas.ts';
import { loadLatestPositions } from '../positions/service.ts';
import type { LiveConnection } from './connection.ts';

const POLL_INTERVAL_MS = 1000;

async function pushLatestPositions(
  { db }: Dependencies,
  connections: Iterable<LiveConnection>,
): Promise<void> {
  const positionsByCompanyId = new Map<string, Position[]>();
  for (const connection of connections) {
    if (connection.caller?.role !== 'allocator') continue;
    const { companyId } = connection.caller;
    const positions =
      positionsByCompanyId.get(companyId) ?? (await loadLatestPositions(db, companyId));
    positionsByCompanyId.set(companyId, positions);
    connection.pushPositions(positions);
  }
}

/** Reads the latest positions once a second, for the companies that have an allocator connected. */
export async function runPositionFeed(
  dependencies: Dependencies,
  connections: Iterable<LiveConnection>,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await pushLatestPositions(dependencies, connections);
    } catch (error) {
      dependencies.logger.warn({ error: describeError(error) }, 'position poll failed');
    }
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
