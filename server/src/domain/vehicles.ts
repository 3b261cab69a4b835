import type { ChecklistSubmission } from './checklists.ts';

export interface AxleGroup {
  name: string;
  gmlKg: number;
  cmlKg: number;
}

/** A failed pre-start item. It stays on the vehicle until an allocator resolves its alert. */
export interface VehicleFault {
  checklistResultId: string;
  prompt: string;
  critical: boolean;
  reportedAt: string;
}

export function isVehicleOutOfService(vehicle: { faults: VehicleFault[] }): boolean {
  return vehicle.faults.some((fault) => fault.critical);
}

/** Returns `faults` with the failed items of `prestart`. Applying it twice adds them once. */
export function addPrestartFaults(
  faults: VehicleFault[],
  prestart: ChecklistSubmission,
): VehicleFault[] {
  const reportedFaults = prestart.answers
    .filter((answer) => !answer.passed)
    .map(({ prompt, critical }) => ({
      checklistResultId: prestart.id,
      prompt,
      critical,
      reportedAt: prestart.completedAt,
    }));
  return [...faults.filter((fault) => fault.checklistResultId !== prestart.id), ...reportedFaults];
}
