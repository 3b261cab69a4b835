/** Request builders and multi-request actions, shared by the server's and the app's tests. */

import { randomUUID } from 'node:crypto';
import { createChecklistAnswer } from '../../src/domain/checklists.ts';
import { JOB_STEP_KINDS } from '../../src/domain/jobSteps.ts';
import { requireSuccess } from './apiClient.ts';

export const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const NO_REQUIREMENTS = {
  quantities: false,
  docket: false,
  docketStop: 'pickup',
  pop: false,
  pod: false,
  mass: false,
  checklistTemplateIds: [],
};

/** A plan for today on the first driver's run, which requires only what `overrides` asks for. */
export function buildJobPlan(company, overrides = {}) {
  return {
    driverId: company.driver.id,
    serviceDate: new Date().toLocaleDateString('en-CA', { timeZone: company.timeZone }),
    customer: 'Example Civil',
    projectId: null,
    originId: company.origin.id,
    destinationId: company.destination.id,
    windowStart: null,
    windowEnd: null,
    notes: '',
    loadLines: [{ id: randomUUID(), product: 'Road base', plannedQty: 20, unit: 't' }],
    ...overrides,
    requires: { ...NO_REQUIREMENTS, ...overrides.requires },
  };
}

export function sendNewJob(allocator, company, overrides = {}) {
  const body = { mutationId: randomUUID(), baseVersion: 0, plan: buildJobPlan(company, overrides) };
  return allocator.put(`/jobs/${randomUUID()}`, body);
}

export async function createJob(allocator, company, overrides) {
  return requireSuccess(await sendNewJob(allocator, company, overrides)).records.jobs[0];
}

export function editJob(allocator, job, change, bodyOverrides = {}) {
  const body = { mutationId: randomUUID(), baseVersion: job.version, plan: { ...job, ...change } };
  return allocator.put(`/jobs/${job.id}`, { ...body, ...bodyOverrides });
}

export async function getJob(client, job) {
  return requireSuccess(await client.get(`/jobs/${job.id}`));
}

export async function getWorkingSet(client) {
  return requireSuccess(await client.get('/sync')).records;
}

/** `values` holds the answers in item order; the rest are yes. */
export function buildChecklist(template, values = [], startedAt = new Date().toISOString()) {
  const { id: templateId, type, name, items } = template;
  const answers = items.map((item, index) => createChecklistAnswer(item, values[index] ?? 'true'));
  return { id: randomUUID(), templateId, type, name, answers, startedAt, completedAt: startedAt };
}

export async function startShift(driver, company, { vehicle = company.vehicle, startAt } = {}) {
  const shiftId = randomUUID();
  const body = {
    vehicleId: vehicle.id,
    prestart: buildChecklist(company.prestartTemplate, [], startAt),
  };
  const { records } = requireSuccess(await driver.put(`/shifts/${shiftId}`, body));
  return records.shifts.find((shift) => shift.id === shiftId);
}

export function uploadMedia(client, content, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), ...fields }))
    form.append(name, value);
  form.append('file', new Blob([content], { type: 'image/png' }), 'photo.png');
  return client.post('/media', form);
}

export async function uploadPhoto(client) {
  return requireSuccess(await uploadMedia(client, Buffer.from(PNG_BASE64, 'base64'))).url;
}

export async function buildProof(driver, kind, overrides = {}) {
  const isDocket = kind === 'docket';
  return {
    id: randomUUID(),
    kind,
    photoUrls: [await uploadPhoto(driver)],
    signatureUrl: isDocket ? null : await uploadPhoto(driver),
    signerName: isDocket ? null : 'Site supervisor',
    noSignerAvailable: false,
    docketNo: isDocket ? 'NQ48213' : null,
    capturedAt: new Date().toISOString(),
    lat: null,
    lng: null,
    ...overrides,
  };
}

export function buildQuantities(job, quantity, overrides = {}) {
  return job.loadLines.map(({ id, product, unit }) => ({
    loadLineId: id,
    product,
    unit,
    quantity,
    varianceReason: null,
    ...overrides,
  }));
}

export function sendStep(driver, job, shift, kind, { id = randomUUID(), ...overrides } = {}) {
  return driver.put(`/jobs/${job.id}/steps/${id}`, {
    kind,
    shiftId: shift.id,
    jobVersion: job.version,
    occurredAt: new Date().toISOString(),
    quantities: [],
    proofs: [],
    checklists: [],
    waitEvents: [],
    ...overrides,
  });
}

/** Records every step after those in `job.steps`, through `lastKind`. `captures` is keyed by kind. */
export async function advanceJob(driver, job, shift, lastKind, captures = {}) {
  for (const kind of JOB_STEP_KINDS.slice(job.steps.length, JOB_STEP_KINDS.indexOf(lastKind) + 1)) {
    requireSuccess(await sendStep(driver, job, shift, kind, captures[kind]));
  }
}
