import { getStepStop, getStopLocationId, type JobStepKind } from '@/server/src/domain/jobSteps';
import { buildStepWaitEvents } from '@/server/src/domain/waits';
import type { Job, Shift } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import type { OutboxPayloads } from '@/services/sync/operations';
import { hasEntity } from '@/services/sync/outboxItem';
import { generateId } from '@/utils/ids';
import type { StepCaptures } from './captureForm';

interface StepRequest {
  job: Job;
  shift: Shift;
  kind: JobStepKind;
  captures?: StepCaptures;
}

function buildEmptyStep(
  id: string,
  { job, shift, kind }: StepRequest,
  occurredAt: string,
): OutboxPayloads['jobStep'] {
  const stop = getStepStop(kind);
  const waitEvents = buildStepWaitEvents(job.waitEvents, {
    id,
    kind,
    stop,
    locationId: getStopLocationId(job, stop),
    occurredAt,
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
export async function submitJobStep(
  { outbox, services }: Session,
  request: StepRequest,
): Promise<void> {
  const {
    stepId = generateId(),
    quantities = [],
    proofs = [],
    checklists = [],
  } = request.captures ?? {};
  // A refused step that the driver has fixed keeps its original time and shift.
  const queuedItem = outbox.store.getState().items.find((item) => item.id === stepId);
  const payload =
    queuedItem && hasEntity(queuedItem, 'jobStep')
      ? queuedItem.payload
      : buildEmptyStep(stepId, request, services.clock.now().toISOString());

  const capturedAt = payload.step.occurredAt;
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
        lat: null,
        lng: null,
        ...proof,
      })),
    },
  });
  services.haptics.signalSuccess();
}
