import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { matchRecord } from '../../db/companyRecords.ts';
import { jobs, waitEvents } from '../../db/schema/index.ts';
import { buildWaitEvent, closeWait, type WaitEventInput } from '../../domain/waits.ts';
import type { CompanyTransaction } from '../sync/changeLog.ts';
import type { Mutation } from '../sync/mutation.ts';

/** Opens or closes a wait. A closed wait never changes. */
export async function saveWaitEvent(
  mutation: Mutation,
  job: { id: string; driverId: string | null },
  input: WaitEventInput,
): Promise<void> {
  const wait = buildWaitEvent(input);
  await mutation.db
    .insert(waitEvents)
    .values({
      ...wait,
      companyId: mutation.companyId,
      jobId: job.id,
      driverId: mutation.caller.userId,
    })
    .onConflictDoUpdate({
      target: [waitEvents.companyId, waitEvents.id],
      set: { leftAt: wait.leftAt, minutes: wait.minutes },
      setWhere: and(eq(waitEvents.jobId, job.id), isNull(waitEvents.leftAt)),
    });
  mutation.recordChange('jobs', job.id, [job.driverId]);
}

async function closeMatchingWaits(
  { db, companyId, recordChange }: CompanyTransaction,
  condition: SQL,
  closedAt: string,
): Promise<void> {
  const openWaits = await db
    .select({ wait: waitEvents, jobDriverId: jobs.driverId })
    .from(waitEvents)
    .innerJoin(jobs, and(eq(jobs.companyId, companyId), eq(jobs.id, waitEvents.jobId)))
    .where(and(eq(waitEvents.companyId, companyId), isNull(waitEvents.leftAt), condition));
  for (const { wait, jobDriverId } of openWaits) {
    const { leftAt, minutes } = buildWaitEvent(closeWait(wait, closedAt));
    await db
      .update(waitEvents)
      .set({ leftAt, minutes })
      .where(matchRecord(waitEvents, companyId, wait.id));
    recordChange('jobs', wait.jobId, [jobDriverId]);
  }
}

/** Closes the waits that a driver still has open when their shift ends. */
export function closeOpenWaits(
  mutation: Mutation,
  driverId: string,
  leftAt: string,
): Promise<void> {
  return closeMatchingWaits(mutation, eq(waitEvents.driverId, driverId), leftAt);
}

/** Closes the waits of a job that is taken from its driver, who can no longer end them. */
export function closeJobWaits(mutation: Mutation, jobId: string): Promise<void> {
  return closeMatchingWaits(mutation, eq(waitEvents.jobId, jobId), mutation.now);
}
