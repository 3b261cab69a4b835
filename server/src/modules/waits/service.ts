import { and, eq, isNull } from 'drizzle-orm';
import { waitEvents } from '../../db/schema/index.ts';
import { buildWaitEvent, type WaitEventInput } from '../../domain/waits.ts';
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
