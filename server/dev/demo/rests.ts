import { randomUUID } from 'node:crypto';
import { correctFatigueLog, recordRestEvent } from '../../src/modules/fatigue/service.ts';
import type { DemoShift } from './shifts.ts';

const REST_MINUTES = 20;

export async function logDemoRest({ driver, shiftId }: DemoShift): Promise<void> {
  await driver.mutate((mutation) =>
    recordRestEvent(mutation, mutation.id, { shiftId, kind: 'rest_start', at: driver.now }),
  );
  driver.advanceMinutes(REST_MINUTES);
  await driver.mutate((mutation) =>
    recordRestEvent(mutation, mutation.id, { shiftId, kind: 'rest_end', at: driver.now }),
  );
}

/** Takes a rest without logging it, then adds it as a correction. */
export async function correctDemoRest({ driver, shiftId }: DemoShift): Promise<void> {
  const at = driver.now;
  driver.advanceMinutes(REST_MINUTES);
  await driver.mutate((mutation) =>
    correctFatigueLog(mutation, {
      id: mutation.id,
      restStartId: randomUUID(),
      shiftId,
      entry: { kind: 'rest', at, endAt: driver.now },
      reason: 'Left the phone in the cab',
      correctedAt: driver.now,
    }),
  );
}
