import { randomUUID } from 'node:crypto';
import {
  getStepStop,
  getStopLocationId,
  JOB_STEP_KINDS,
  type JobStepKind,
  type StepQuantity,
} from '../../src/domain/jobSteps.ts';
import type { Proof, ProofKind } from '../../src/domain/proofs.ts';
import type { WaitEventInput } from '../../src/domain/waits.ts';
import type { JobStepInput } from '../../src/modules/jobSteps/schemas.ts';
import { recordJobStep } from '../../src/modules/jobSteps/service.ts';
import type { DemoActor } from './actor.ts';
import { drawDocket, drawSignature, drawStockpile } from './images.ts';
import type { DemoJob } from './jobs.ts';
import { recordDemoMass } from './massRecords.ts';
import { buildPassedChecklist, type DemoShift } from './shifts.ts';

interface DemoLoad extends DemoJob {
  /** Unique per load. Varies its docket number, quantity, timing and photos. */
  serial: number;
  isShort: boolean;
  isReweighed: boolean;
}

const MINUTES_BEFORE_STEP: Record<JobStepKind, number> = {
  start: 1,
  arrive_pickup: 22,
  load: 12,
  depart: 3,
  arrive_drop: 26,
  complete: 11,
};

async function buildProof(driver: DemoActor, load: DemoLoad, kind: ProofKind): Promise<Proof> {
  const { route, serial } = load;
  const { lat, lng } = driver.company.getLocation(
    kind === 'pod' ? route.destination : route.origin,
  );
  const proof = {
    id: randomUUID(),
    kind,
    capturedAt: driver.now,
    lat,
    lng,
    noSignerAvailable: false,
  };
  if (kind === 'docket') {
    const docketNo = `${route.docketPrefix}${48_000 + serial}`;
    const photoUrls = [await driver.uploadImage(drawDocket(docketNo), 'jpeg')];
    return { ...proof, docketNo, photoUrls, signatureUrl: null, signerName: null };
  }
  return {
    ...proof,
    docketNo: null,
    photoUrls: [
      await driver.uploadImage(drawStockpile(kind === 'pod' ? serial + 3 : serial), 'jpeg'),
    ],
    signatureUrl: await driver.uploadImage(drawSignature(), 'png'),
    signerName: kind === 'pod' ? 'Site supervisor' : 'Loader operator',
  };
}

function getLoadedKg({ serial }: DemoLoad): number {
  return 31_400 + ((serial * 7) % 36) * 20;
}

function buildQuantities(load: DemoLoad, isShort: boolean): StepQuantity[] {
  return load.plan.loadLines.map(({ id, product, unit }) => ({
    loadLineId: id,
    product,
    unit,
    quantity: (getLoadedKg(load) - (isShort ? 1240 : 0)) / 1000,
    varianceReason: isShort ? 'Stuck in body' : null,
  }));
}

async function buildCaptures(
  driver: DemoActor,
  load: DemoLoad,
  kind: JobStepKind,
): Promise<Pick<JobStepInput, 'quantities' | 'proofs' | 'checklists'>> {
  if (kind === 'load') {
    return {
      quantities: buildQuantities(load, false),
      proofs: [await buildProof(driver, load, 'docket'), await buildProof(driver, load, 'pop')],
      checklists: [buildPassedChecklist(driver, 'load_restraint')],
    };
  }
  if (kind === 'complete') {
    const proofs = [await buildProof(driver, load, 'pod')];
    return { quantities: buildQuantities(load, load.isShort), proofs, checklists: [] };
  }
  return { quantities: [], proofs: [], checklists: [] };
}

function buildWaitEvents(
  driver: DemoActor,
  load: DemoLoad,
  kind: JobStepKind,
  openWaits: WaitEventInput[],
): WaitEventInput[] {
  if (kind === 'depart' || kind === 'complete')
    return openWaits.map((wait) => ({ ...wait, leftAt: driver.now }));
  if (kind !== 'arrive_pickup' && kind !== 'arrive_drop') return [];
  const stop = getStepStop(kind);
  const locationId = getStopLocationId(load.plan, stop);
  const source = load.serial % 4 === 0 ? 'manual' : 'gps';
  return [{ id: randomUUID(), stop, locationId, source, enteredAt: driver.now, leftAt: null }];
}

/** Records the first `stepCount` steps of a job. */
export async function recordDemoSteps(
  shift: DemoShift,
  load: DemoLoad,
  stepCount: number,
): Promise<void> {
  const { driver, shiftId } = shift;
  const weighing = { jobId: load.id, loadedKg: getLoadedKg(load), isReweighed: load.isReweighed };
  let latestWaits: WaitEventInput[] = [];
  for (const kind of JOB_STEP_KINDS.slice(0, stepCount)) {
    driver.advanceMinutes(MINUTES_BEFORE_STEP[kind] + (kind === 'load' ? load.serial % 9 : 0));
    if (kind === 'depart') await recordDemoMass(shift, weighing);
    const waitEvents = buildWaitEvents(driver, load, kind, latestWaits);
    if (waitEvents.length > 0) latestWaits = waitEvents;
    const captures = await buildCaptures(driver, load, kind);
    const step = { kind, shiftId, jobVersion: 1, occurredAt: driver.now, waitEvents, ...captures };
    await driver.mutate((mutation) => recordJobStep(mutation, load.id, mutation.id, step));
  }
}
