import type { DriverJobInput, Shift } from '@/services/api/generated/api.schemas';
import type { Session } from '@/services/session/session';
import { generateId } from '@/utils/ids';

/** Queues a job for the driver's own run. With `startShift`, the same outbox item also starts it. */
export async function queueDriverJob(
  { outbox, services }: Session,
  { id, plan, copiedFromJobId, newLocations }: Omit<DriverJobInput, 'startStep'> & { id: string },
  startShift?: Shift,
): Promise<void> {
  const createdAt = services.clock.now().toISOString();
  await outbox.enqueue('driverJob', {
    id,
    createdAt,
    plan,
    copiedFromJobId,
    newLocations: newLocations.filter((location) =>
      [plan.originId, plan.destinationId].includes(location.id),
    ),
    startStep: startShift && {
      id: generateId(),
      shiftId: startShift.id,
      vehicleId: startShift.vehicleId,
      occurredAt: createdAt,
    },
  });
  services.haptics.signalSuccess();
}
