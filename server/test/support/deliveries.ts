/** Deliveries and corrections, shared by the server's and the app's tests. */

import { randomUUID } from 'node:crypto';
import { advanceJob, buildProof, createJob } from './apiActions.ts';

function buildStepQuantities(job, lines, field) {
  return job.loadLines.flatMap(({ id, product, unit }, index) => {
    const { [field]: quantity, reason = null } = lines[index];
    if (quantity === undefined) return [];
    return {
      loadLineId: id,
      product,
      unit,
      quantity,
      varianceReason: field === 'drop' ? reason : null,
    };
  });
}

/** Plans and completes a job. Each of `lines` is `{ product, unit, planned, pickup, drop, reason }`. */
export async function deliverJob(
  { allocator, driver, company, shift },
  { lines = [{ pickup: 20, drop: 20 }], docketNo, deliveredAt, dropCaptures, ...plan } = {},
) {
  const loadLines = lines.map(({ product = 'Road base', unit = 't', planned = 20 }) => ({
    id: randomUUID(),
    product,
    unit,
    plannedQty: planned,
  }));
  const job = await createJob(allocator, company, { loadLines, ...plan });
  await advanceJob(driver, job, shift, 'complete', {
    load: {
      quantities: buildStepQuantities(job, lines, 'pickup'),
      proofs: docketNo ? [await buildProof(driver, 'docket', { docketNo })] : [],
    },
    complete: {
      quantities: buildStepQuantities(job, lines, 'drop'),
      ...(deliveredAt && { occurredAt: deliveredAt }),
      ...dropCaptures,
    },
  });
  return job;
}

export function buildDropWait(location, enteredAt, leftAt, source = 'gps') {
  return {
    id: randomUUID(),
    stop: 'drop',
    locationId: location?.id ?? null,
    source,
    enteredAt,
    leftAt,
  };
}

/** With `quantity`, corrects the first line at the drop; with `docketNo`, the pickup's docket. */
export function sendCorrection(client, job, { id = randomUUID(), ...overrides }) {
  const isDocket = 'docketNo' in overrides;
  return client.put(`/jobs/${job.id}/corrections/${id}`, {
    stop: isDocket ? 'pickup' : 'drop',
    loadLineId: isDocket ? null : job.loadLines[0].id,
    quantity: null,
    docketNo: null,
    reason: 'Misread the docket',
    shiftId: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  });
}
