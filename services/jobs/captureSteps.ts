import type { JobStop } from '@/server/src/domain/jobs';
import { CAPTURE_STEP_KINDS } from '@/server/src/domain/jobSteps';
import type { Job, JobStep } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import type { OutboxPayloads } from '@/services/sync/operations';
import { hasEntity } from '@/services/sync/outboxItem';
import { buildCaptureDraftKey, listCaptureDrafts } from './captureDrafts';

/** Returns the Load or Complete step that `driverId` has recorded, whether or not it has synced. */
export function findCaptureStep(
  job: Job | undefined,
  stop: JobStop,
  driverId: string,
): JobStep | undefined {
  return job?.steps.find(
    (step) => step.kind === CAPTURE_STEP_KINDS[stop] && step.driverId === driverId,
  );
}

/** Returns the Load or Complete step that the server refused, which its form can fix. */
export function findRefusedCapture(
  { outbox }: Session,
  jobId: string,
  stop: JobStop,
): OutboxPayloads['jobStep'] | undefined {
  return outbox.store
    .getState()
    .items.flatMap((item) => (item.failure && hasEntity(item, 'jobStep') ? item.payload : []))
    .find((payload) => payload.jobId === jobId && payload.step.kind === CAPTURE_STEP_KINDS[stop]);
}

/** Removes each draft whose step the server has stored, such as after a Retry of a refused step. */
export function startCaptureDraftCleanup({ recordsStore, drafts, userId }: Session): void {
  function removeStaleDrafts(): void {
    const { jobs } = recordsStore.getState().records;
    for (const { jobId, stop } of listCaptureDrafts(drafts.store.getState())) {
      const step = findCaptureStep(jobs[jobId], stop, userId);
      if (step?.receivedAt) void drafts.remove(buildCaptureDraftKey(jobId, stop));
    }
  }

  recordsStore.subscribe(removeStaleDrafts);
  removeStaleDrafts();
}
