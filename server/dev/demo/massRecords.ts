import { getMassLimits } from '../../src/domain/mass.ts';
import { recordMass } from '../../src/modules/mass/service.ts';
import type { DemoShift } from './shifts.ts';

const STEER_KG = 6120;
const LEGAL_DRIVE_KG = 16_780;
const OVERLOADED_DRIVE_KG = 17_420;

interface DemoWeighing {
  jobId: string;
  loadedKg: number;
  /** Weighs over on the drive group first, then again with the load spread. */
  isReweighed: boolean;
}

/** Weighs a truck and dog just before it departs. */
export async function recordDemoMass(
  { driver, shiftId, rego }: DemoShift,
  { jobId, loadedKg, isReweighed }: DemoWeighing,
): Promise<void> {
  const vehicle = driver.company.getVehicle(rego);
  const grossKg = (vehicle.tareKg ?? 0) + loadedKg;

  async function recordWeighing(driveKg: number, minutesAgo: number): Promise<void> {
    const dogKg = grossKg - STEER_KG - driveKg;
    await driver.mutate((mutation) =>
      recordMass(mutation, jobId, mutation.id, {
        shiftId,
        grossKg,
        axleKg: [STEER_KG, driveKg, dogKg / 2 - 100, dogKg / 2 + 100],
        limits: getMassLimits(vehicle),
        recordedAt: driver.time.minus({ minutes: minutesAgo }).toJSDate().toISOString(),
      }),
    );
  }

  if (isReweighed) await recordWeighing(OVERLOADED_DRIVE_KG, 2.5);
  await recordWeighing(LEGAL_DRIVE_KG, 0.5);
}
