import { randomUUID } from 'node:crypto';
import {
  createChecklistAnswer,
  type ChecklistItem,
  type ChecklistSubmission,
  type ChecklistType,
} from '../../src/domain/checklists.ts';
import { submitChecklistResult } from '../../src/modules/checklistResults/service.ts';
import { startShift } from '../../src/modules/shifts/service.ts';
import type { DemoActor } from './actor.ts';

export interface DemoShift {
  driver: DemoActor;
  shiftId: string;
  rego: string;
}

function getPassingValue(item: ChecklistItem): string {
  if (item.kind === 'bool') return String(item.expectedValue);
  return item.kind === 'number' ? '284310' : '';
}

export function buildPassedChecklist(driver: DemoActor, type: ChecklistType): ChecklistSubmission {
  const { id: templateId, name, items } = driver.company.getTemplate(type);
  const answers = items.map((item) => createChecklistAnswer(item, getPassingValue(item)));
  return {
    id: randomUUID(),
    templateId,
    type,
    name,
    answers,
    startedAt: driver.now,
    completedAt: driver.now,
  };
}

export async function startDemoShift(driver: DemoActor, rego: string): Promise<DemoShift> {
  const shiftId = randomUUID();
  const vehicleId = driver.company.getVehicle(rego).id;
  const prestart = buildPassedChecklist(driver, 'prestart');
  await driver.mutate((mutation) => startShift(mutation, shiftId, { vehicleId, prestart }));
  driver.advanceMinutes(8);
  const fatigueChecklist = buildPassedChecklist(driver, 'fatigue');
  await driver.mutate((mutation) =>
    submitChecklistResult(mutation, { ...fatigueChecklist, vehicleId, shiftId, jobId: null }),
  );
  return { driver, shiftId, rego };
}

/** Fails the pre-start at its first critical item, which takes the vehicle out of service. */
export async function failDemoPrestart(driver: DemoActor, rego: string): Promise<void> {
  const prestart = buildPassedChecklist(driver, 'prestart');
  const failedIndex = prestart.answers.findIndex((answer) => answer.critical);
  const answers = prestart.answers
    .slice(0, failedIndex + 1)
    .map((answer) => (answer.critical ? { ...answer, value: 'false', passed: false } : answer));
  const vehicleId = driver.company.getVehicle(rego).id;
  await driver.mutate((mutation) =>
    submitChecklistResult(mutation, {
      ...prestart,
      answers,
      vehicleId,
      shiftId: null,
      jobId: null,
    }),
  );
}
