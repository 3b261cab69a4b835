/** Deletes operational data that has expired. Compliance records are never deleted. */

import { and, eq, isNull, lt, lte, sql } from 'drizzle-orm';
import {
  accountLinks,
  changes,
  media,
  positions,
  rateLimits,
  sessions,
  syncCounters,
} from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import { MS_PER_DAY } from '../../domain/time.ts';
import { describeError } from '../../logging.ts';
import { buildMediaKey } from '../media/disk.ts';

const POSITION_RETENTION_DAYS = 90;
const UNATTACHED_MEDIA_RETENTION_DAYS = 30;
const EXPIRED_LINK_RETENTION_DAYS = 90;
const RETAINED_CHANGES_PER_COMPANY = 100_000;

/** Deletes only what an earlier run marked as pruned, so that no read in progress loses its rows. */
async function pruneChangeLog({ db }: Dependencies): Promise<void> {
  const prunedSequenceNumber = db
    .select({ value: syncCounters.prunedSequenceNumber })
    .from(syncCounters)
    .where(eq(syncCounters.companyId, changes.companyId));
  await db.delete(changes).where(lte(changes.sequenceNumber, prunedSequenceNumber));

  const nextPrunedNumber = sql`${syncCounters.sequenceNumber} - ${RETAINED_CHANGES_PER_COMPANY}`;
  await db
    .update(syncCounters)
    .set({ prunedSequenceNumber: nextPrunedNumber })
    .where(lt(syncCounters.prunedSequenceNumber, nextPrunedNumber));
}

async function pruneUnattachedMedia(
  { db, mediaDisk }: Dependencies,
  cutoff: string,
): Promise<void> {
  const deletedRows = await db
    .delete(media)
    .where(and(isNull(media.ownerId), lt(media.createdAt, cutoff)))
    .returning();
  for (const { companyId, id } of deletedRows) await mediaDisk.delete(buildMediaKey(companyId, id));
}

/** Safe to run from several processes at once. */
export async function pruneExpiredData(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  const nowMs = clock.now().getTime();
  const getCutoff = (dayCount: number): string =>
    new Date(nowMs - dayCount * MS_PER_DAY).toISOString();

  await db.delete(positions).where(lt(positions.at, getCutoff(POSITION_RETENTION_DAYS)));
  await db.delete(sessions).where(lt(sessions.expiresAt, getCutoff(0)));
  await db
    .delete(accountLinks)
    .where(lt(accountLinks.expiresAt, getCutoff(EXPIRED_LINK_RETENTION_DAYS)));
  await db.delete(rateLimits).where(lt(rateLimits.expire, nowMs));
  await pruneChangeLog(dependencies);
  await pruneUnattachedMedia(dependencies, getCutoff(UNATTACHED_MEDIA_RETENTION_DAYS));
}

/** Prunes now, and then daily. */
export function startPruning(dependencies: Dependencies): void {
  function runPruning(): void {
    pruneExpiredData(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ error: describeError(error) }, 'pruning failed');
    });
  }
  runPruning();
  setInterval(runPruning, MS_PER_DAY).unref();
}
