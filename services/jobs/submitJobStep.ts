import { getStepStop, getStopLocationId, type JobStepKind } from '@/server/src/domain/jobSteps';
import { buildStepWaitEvents } from '@/server/src/domain/waits';
import type { Job, Shift } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import type { OutboxPayloads } from '@/services/sync/operations';
import { hasEntity } from '@/services/sync/outboxItem';
import { dismissArrivalNotification } from '@/services/tracking/arrivalAnnouncement';
import { closePreviousWaits } from '@/services/tracking/openWaits';
import { generateId } from '@/utils/ids';
import type { StepCaptures } from './captureForm';

interface StepRequest {
  job: Job;
  shift: Shift;
  kind: JobStepKind;
  captures?: StepCaptures;
}

function buildEmptyStep(
  { services, tracker }: Session,
  id: string,
  { job, shift, kind }: StepRequest,
): OutboxPayloads['jobStep'] {
  const occurredAt = services.clock.now().toISOString();
  const stop = getStepStop(kind);
  const waitEvents = buildStepWaitEvents(job.waitEvents, {
    id,
    kind,
    stop,
    locationId: getStopLocationId(job, stop),
    occurredAt,
    isTracking: tracker.getRecentFix() !== null,
  });
  return {
    id,
    jobId: job.id,
    vehicleId: shift.vehicleId,
    step: {
      kind,
      shiftId: shift.id,
      jobVersion: job.version,
      occurredAt,
      waitEvents,
      quantities: [],
      proofs: [],
      checklists: [],
    },
  };
}

/** Queues a step with its captures as one outbox item. */
export async function submitJobStep(session: Session, request: StepRequest): Promise<void> {
  const { outbox, services, tracker } = session;
  const {
    stepId = generateId(),
    quantities = [],
    proofs = [],
    checklists = [],
  } = request.captures ?? {};
  // A refused step that the driver has fixed keeps its original time, position and shift.
  const queuedItem = outbox.store.getState().items.find((item) => item.id === stepId);
  const refusedPayload = queuedItem && hasEntity(queuedItem, 'jobStep') ? queuedItem.payload : null;
  const payload = refusedPayload ?? buildEmptyStep(session, stepId, request);
  const position = refusedPayload ? refusedPayload.step.proofs[0] : tracker.getRecentFix();

  const { occurredAt: capturedAt, waitEvents } = payload.step;
  const startsWait = !refusedPayload && waitEvents.some((wait) => wait.leftAt === null);
  if (startsWait) await closePreviousWaits(session, capturedAt);
  await outbox.enqueue('jobStep', {
    ...payload,
    step: {
      ...payload.step,
      jobVersion: request.job.version,
      quantities,
      checklists,
      proofs: proofs.map((proof) => ({
        id: generateId(),
        capturedAt,
        lat: position?.lat ?? null,
        lng: position?.lng ?? null,
        ...proof,
      })),
    },
  });
  dismissArrivalNotification(session);
  services.haptics.signalSuccess();
}
