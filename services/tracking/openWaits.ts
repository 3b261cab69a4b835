import { closeUnobservedWait, type WaitEventInput } from '@/server/src/domain/waits';
import type { Job } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import type { Records } from '@/services/sync/records';
import { findOpenShift } from '@/services/sync/selectors';
import { generateId } from '@/utils/ids';

export interface OpenWait {
  job: Job;
  wait: WaitEventInput;
}

type WaitSession = Pick<Session, 'services' | 'userId' | 'recordsStore' | 'outbox'>;

/** Includes completed jobs: a GPS wait runs until the truck leaves. */
export function listOpenWaits(records: Records, driverId: string): OpenWait[] {
  return Object.values(records.jobs)
    .filter((job) => job.driverId === driverId)
    .flatMap((job) =>
      job.waitEvents.filter((wait) => wait.leftAt === null).map((wait) => ({ job, wait })),
    );
}

export function queueWaitEvent(
  { outbox }: WaitSession,
  job: Job,
  wait: WaitEventInput,
): Promise<void> {
  return outbox.enqueue('waitEvent', { id: generateId(), jobId: job.id, wait });
}

/** Call before starting a wait at `latestAt`. One wait runs at a time, so no minute counts twice. */
export async function closePreviousWaits(session: WaitSession, latestAt: string): Promise<void> {
  const { records } = session.recordsStore.getState();
  for (const { job, wait } of listOpenWaits(records, session.userId)) {
    await queueWaitEvent(session, job, closeUnobservedWait(job, wait, { latestAt }));
  }
}

/** Closes the waits that were still in the outbox when the server closed their shift. */
export async function closeOffShiftWaits(session: WaitSession): Promise<void> {
  const { records, isLoaded } = session.recordsStore.getState();
  if (!isLoaded || findOpenShift(records, session.userId)) return;
  for (const { job, wait } of listOpenWaits(records, session.userId)) {
    const [latestAt = session.services.clock.now().toISOString()] = Object.values(records.shifts)
      .flatMap(({ endAt }) => (endAt && endAt >= wait.enteredAt ? endAt : []))
      .sort();
    await queueWaitEvent(session, job, closeUnobservedWait(job, wait, { latestAt }));
  }
}
